<resources>
    <color name="background">#F4ECE4</color>
    <color name="primary">#C2410C</color>
</resources>
