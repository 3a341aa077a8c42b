<!-- Android 12 and later. Anything not included, such as the catalog and the location, is excluded. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="backed-up" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="backed-up" />
    </device-transfer>
</data-extraction-rules>
