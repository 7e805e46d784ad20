<!--
  From Android 12, allowBackup="false" does not prevent a device-to-device
  transfer. The Keystore key stays on the old phone, so transferred secure
  storage could never be decrypted.
-->
<data-extraction-rules>
  <device-transfer>
    <exclude domain="database" path="." />
    <exclude domain="file" path="." />
    <exclude domain="root" path="." />
    <exclude domain="sharedpref" path="." />
  </device-transfer>
</data-extraction-rules>
