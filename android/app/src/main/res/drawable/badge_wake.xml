<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/primary_tint"
        android:pathData="M0,24a24,24 0 1 0 48,0a24,24 0 1 0 -48,0z" />
    <path
        android:pathData="M24,13.5v10 M17.6,17.6a9.5,9.5 0 1 0 12.8,0"
        android:strokeColor="@color/primary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.4" />
</vector>
