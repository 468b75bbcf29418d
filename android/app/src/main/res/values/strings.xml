<resources>
    <string name="app_name">Hydraulic Calculator</string>
</resources>
