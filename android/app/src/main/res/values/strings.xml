<resources>
    <string name="app_name">Trip Outfit Planner</string>
</resources>
