<resources>
    <string name="app_name">Doorpost</string>
</resources>
