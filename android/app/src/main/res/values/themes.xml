<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="Theme.Purlbook" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Tints the text cursor, the selection handles and the date picker. -->
        <item name="colorAccent">@color/primary</item>
        <item name="colorPrimary">@color/primary</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:navigationBarColor">@android:color/transparent</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
    </style>

    <style name="Theme.Purlbook.Launch">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <!-- From API level 31, the system draws the launcher icon on this color instead. -->
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/background</item>
    </style>
</resources>
