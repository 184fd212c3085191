<resources>
    <string name="app_name">Callora</string>
</resources>
