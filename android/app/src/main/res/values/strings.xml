<resources>
    <string name="app_name">Fanlight</string>
</resources>
