<resources>
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <!-- Text fields draw their own border. AppCompat's default drawable can crash React Native. -->
    <item name="android:editTextBackground">@android:color/transparent</item>
    <item name="android:windowBackground">@color/background</item>
    <item name="colorAccent">@color/primary</item>
  </style>

  <style name="LaunchTheme" parent="Theme.SplashScreen.IconBackground">
    <item name="postSplashScreenTheme">@style/AppTheme</item>
    <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
    <item name="windowSplashScreenBackground">@color/background</item>
    <item name="windowSplashScreenIconBackgroundColor">@color/launch_icon_background</item>
  </style>
</resources>
