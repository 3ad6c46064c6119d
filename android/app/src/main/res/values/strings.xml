<resources>
    <string name="app_name">Foilio</string>
</resources>
