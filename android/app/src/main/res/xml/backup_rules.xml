<!-- Android 11 and earlier. Anything not included, such as the catalog and the location, is excluded. -->
<full-backup-content>
    <include domain="database" path="backed-up" />
</full-backup-content>
