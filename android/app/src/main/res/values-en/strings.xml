<resources>
    <string name="app_name">Salsala</string>
</resources>
