<resources>
    <string name="app_name">Dusklatch</string>
</resources>
