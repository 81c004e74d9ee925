<resources>
    <string name="app_name">Unlatch</string>
</resources>
