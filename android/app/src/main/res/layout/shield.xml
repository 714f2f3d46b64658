<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/Screen"
    android:accessibilityPaneTitle="@string/app_name">

    <LinearLayout android:id="@+id/shield_content" style="@style/Column" android:gravity="center">

        <ImageView style="@style/Mark" />

        <LinearLayout android:id="@+id/shield_details" style="@style/FullWidth" android:orientation="vertical">

            <TextView android:id="@+id/shield_title" style="@style/Title" android:gravity="center" />

            <TextView android:id="@+id/shield_message" style="@style/Body" android:gravity="center" />

            <Button android:id="@+id/shield_close" style="@style/PillButton" android:text="@string/shield_close" />

            <Button android:id="@+id/shield_unlock" style="@style/TextButton" android:text="@string/shield_unlock" />
        </LinearLayout>
    </LinearLayout>
</ScrollView>
