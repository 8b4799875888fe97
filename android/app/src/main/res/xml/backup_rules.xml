<?xml version="1.0" encoding="utf-8"?>
<!-- Up to Android 11. Keep it the same as data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="." />
    <include domain="file" path="photos" />
</full-backup-content>
