<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/primary_tint"
        android:pathData="M0,24a24,24 0 1 0 48,0a24,24 0 1 0 -48,0z" />
    <path
        android:pathData="M24,16v16 M16,24h16"
        android:strokeColor="@color/primary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.4" />
</vector>
