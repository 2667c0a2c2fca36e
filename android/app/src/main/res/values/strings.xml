<resources>
    <string name="app_name">Menkou</string>
    <string name="standby_channel_name">Ready for calls</string>
</resources>
