<resources>
    <string name="app_name">Soegana</string>
</resources>
