<resources>
    <string name="app_name">Oyenko</string>
</resources>
