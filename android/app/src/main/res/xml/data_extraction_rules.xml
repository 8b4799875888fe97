<?xml version="1.0" encoding="utf-8"?>
<!-- The user's data only. The keychain's files are left out: their keys never leave the phone. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="." />
        <include domain="file" path="photos" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
        <include domain="file" path="photos" />
    </device-transfer>
</data-extraction-rules>
