<resources>
    <string name="app_name">HydraulicCalculator</string>
</resources>
