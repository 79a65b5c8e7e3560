<resources>
    <string name="app_name">Oyenko</string>
    <string name="brand_pin_path" translatable="false">M24 7c-7.4 0-13 5.6-13 12.8C11 29 24 42 24 42s13-13 13-22.2C37 12.6 31.4 7 24 7zM22.65 13.25L28.65 18.75A1.7 1.7 0 0 1 28.65 21.25L22.65 26.75A1.7 1.7 0 0 1 20.35 24.25L24.98 20.00L20.35 15.75A1.7 1.7 0 0 1 22.65 13.25z</string>
</resources>
