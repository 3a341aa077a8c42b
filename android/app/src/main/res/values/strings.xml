<resources>
    <string name="app_name">סלסלה</string>
</resources>
