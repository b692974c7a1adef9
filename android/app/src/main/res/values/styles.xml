<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/brand</item>
        <item name="android:windowBackground">@color/page</item>
        <!-- The app draws its own fields, and the stock underline can crash React Native's. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>

    <style name="SplashTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/page</item>
        <item name="bootSplashLogo">@drawable/splash_mark</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>
</resources>
