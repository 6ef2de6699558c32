<?xml version="1.0" encoding="utf-8"?>
<!-- A new phone gets its copy from the server. allowBackup alone leaves phone-to-phone transfer on. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
