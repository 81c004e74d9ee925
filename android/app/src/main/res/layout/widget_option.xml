<RadioButton xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:minHeight="52dp"
    android:paddingHorizontal="8dp"
    android:textColor="@color/text"
    android:textSize="16sp" />
