<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="#40FFFFFF">
    <item>
        <shape>
            <solid android:color="@color/brand" />
            <corners android:radius="14dp" />
        </shape>
    </item>
</ripple>
