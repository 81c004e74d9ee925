<resources>
    <string name="js_entry_path" translatable="false">dev/phone/index</string>
</resources>
