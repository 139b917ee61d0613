<resources>
    <string name="app_name">Ambitus</string>
</resources>
