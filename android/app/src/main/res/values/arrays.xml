<resources>
    <!-- Google Assistant does not support OPEN_APP_FEATURE in German. -->
    <string-array name="unlock_feature_names" translatable="false">
        <item>unlock computer</item>
        <item>unlock my computer</item>
    </string-array>
    <string-array name="wake_feature_names" translatable="false">
        <item>wake computer</item>
        <item>wake my computer</item>
    </string-array>
</resources>
