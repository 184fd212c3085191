<?xml version="1.0" encoding="utf-8"?>
<!--
  Since Android 12, allowBackup="false" does not prevent a device-to-device transfer.
  Keystore keys are not transferred, so a transferred database could not be opened.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
