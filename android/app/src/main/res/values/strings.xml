<resources>
    <string name="app_name">Thermal Inspection</string>
</resources>
