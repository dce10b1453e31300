<resources>
    <string name="app_name">Rotorvia</string>
</resources>
