<resources>
    <string name="app_name">Bongsu</string>
</resources>
