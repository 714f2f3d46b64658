<ScrollView xmlns:android="http://schemas.android.com/apk/res/android" style="@style/Screen">

    <LinearLayout style="@style/Column">

        <TextView style="@style/Title" android:text="@string/privacy_title" />

        <View
            android:layout_width="match_parent"
            android:layout_height="1dp"
            android:layout_marginVertical="10dp"
            android:background="@color/dark_border" />

        <TextView style="@style/Body" android:text="@string/privacy_body" android:textColor="@color/dark_text" />
    </LinearLayout>
</ScrollView>
