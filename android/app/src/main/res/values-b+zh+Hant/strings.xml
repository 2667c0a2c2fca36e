<resources>
    <string name="app_name">門口</string>
    <string name="standby_channel_name">來電待命</string>
</resources>
