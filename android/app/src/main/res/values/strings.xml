<resources>
    <string name="app_name">Emberfly</string>
</resources>
