<resources>
    <string name="app_name">Teeward</string>
</resources>
