<?xml version="1.0" encoding="utf-8"?>
<!--
  Designs, presets and the laser profile are backed up. datastore/ holds the keychain's entries,
  which no other device can decrypt; the other directories hold temporary files.
-->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="datastore/" />
        <exclude domain="file" path="imports/" />
        <exclude domain="file" path="jobs/" />
        <exclude domain="file" path="staging/" />
        <exclude domain="external" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="file" path="datastore/" />
        <exclude domain="file" path="imports/" />
        <exclude domain="file" path="jobs/" />
        <exclude domain="file" path="staging/" />
        <exclude domain="external" path="." />
    </device-transfer>
</data-extraction-rules>
