<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and older. Keep in step with data_extraction_rules.xml. -->
<full-backup-content>
    <exclude domain="file" path="datastore/" />
    <exclude domain="file" path="imports/" />
    <exclude domain="file" path="jobs/" />
    <exclude domain="file" path="staging/" />
    <exclude domain="external" path="." />
</full-backup-content>
