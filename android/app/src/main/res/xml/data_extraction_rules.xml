<!--
    From API level 31, allowBackup="false" does not stop a transfer to a new phone. A transferred
    session token cannot be decrypted there, because its key stays in this phone's keystore.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" />
        <exclude domain="file" />
        <exclude domain="database" />
        <exclude domain="sharedpref" />
    </device-transfer>
</data-extraction-rules>
