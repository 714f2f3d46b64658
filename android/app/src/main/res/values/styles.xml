<resources>

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Dark in both themes, so that a launch at night does not flash. -->
        <item name="android:windowBackground">@color/dark_background</item>
        <item name="colorAccent">@color/accent</item>
    </style>

    <!-- The shield, the alarm and the privacy page. -->
    <style name="NativeScreenTheme" parent="android:Theme.Material.NoActionBar">
        <item name="android:colorAccent">@color/dark_accent</item>
        <item name="android:navigationBarColor">@color/dark_background</item>
        <item name="android:statusBarColor">@color/dark_background</item>
        <item name="android:windowBackground">@color/dark_background</item>
    </style>

    <style name="Screen" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:background">@color/dark_background</item>
        <item name="android:fillViewport">true</item>
        <item name="android:fitsSystemWindows">true</item>
    </style>

    <style name="FullWidth" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
    </style>

    <style name="Column" parent="@style/FullWidth">
        <item name="android:orientation">vertical</item>
        <item name="android:padding">20dp</item>
    </style>

    <style name="Mark" parent="">
        <item name="android:layout_width">60dp</item>
        <item name="android:layout_height">60dp</item>
        <item name="android:importantForAccessibility">no</item>
        <item name="android:src">@drawable/ic_mark</item>
    </style>

    <style name="Title" parent="@style/FullWidth">
        <item name="android:accessibilityHeading">true</item>
        <item name="android:layout_marginTop">16dp</item>
        <item name="android:textColor">@color/dark_text</item>
        <item name="android:textSize">24sp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="Body" parent="@style/FullWidth">
        <item name="android:layout_marginTop">10dp</item>
        <item name="android:lineSpacingMultiplier">1.2</item>
        <item name="android:textColor">@color/dark_secondary_text</item>
        <item name="android:textSize">17sp</item>
    </style>

    <style name="TextButton" parent="@style/FullWidth">
        <item name="android:background">?android:attr/selectableItemBackground</item>
        <item name="android:layout_marginTop">10dp</item>
        <item name="android:minHeight">52dp</item>
        <item name="android:paddingHorizontal">20dp</item>
        <item name="android:stateListAnimator">@null</item>
        <item name="android:textAllCaps">false</item>
        <item name="android:textColor">@color/dark_accent</item>
        <item name="android:textSize">17sp</item>
    </style>

    <style name="PillButton" parent="@style/TextButton">
        <item name="android:background">@drawable/pill_button</item>
        <item name="android:layout_marginTop">28dp</item>
        <item name="android:textColor">@android:color/white</item>
    </style>
</resources>
