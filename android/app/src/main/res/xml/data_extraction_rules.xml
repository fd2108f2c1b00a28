<!-- Since Android 12, allowBackup no longer stops a transfer to a new phone.
     Only the database goes: the keychain's file would arrive without the key that opens it. -->
<data-extraction-rules>
    <device-transfer>
        <include domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
