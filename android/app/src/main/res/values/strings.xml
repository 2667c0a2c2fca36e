<resources>
    <string name="app_name">Menkou</string>
</resources>
