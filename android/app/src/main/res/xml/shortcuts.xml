<!-- Google Assistant substitutes the matching shortcutId for {feature} and opens the URL. -->
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <capability android:name="actions.intent.OPEN_APP_FEATURE">
        <intent android:action="android.intent.action.VIEW">
            <url-template android:value="unlatch://{feature}" />
            <parameter
                android:name="feature"
                android:key="feature" />
        </intent>
    </capability>

    <shortcut android:shortcutId="unlock">
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding
                android:key="feature"
                android:value="@array/unlock_feature_names" />
        </capability-binding>
    </shortcut>

    <shortcut android:shortcutId="wake">
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding
                android:key="feature"
                android:value="@array/wake_feature_names" />
        </capability-binding>
    </shortcut>
</shortcuts>
