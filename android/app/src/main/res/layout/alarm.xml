<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/Screen"
    android:keepScreenOn="true">

    <LinearLayout style="@style/Column" android:gravity="center">

        <ImageView style="@style/Mark" />

        <TextClock style="@style/Title" android:gravity="center" android:textSize="56sp" />

        <TextView android:id="@+id/alarm_title" style="@style/Title" android:gravity="center" />

        <TextView style="@style/Body" android:gravity="center" android:text="@string/alarm_message" />

        <Button android:id="@+id/alarm_dismiss" style="@style/PillButton" android:text="@string/alarm_dismiss" />
    </LinearLayout>
</ScrollView>
