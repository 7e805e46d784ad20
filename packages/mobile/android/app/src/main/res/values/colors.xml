<resources>
  <color name="background">#F2F2F7</color>
  <color name="primary">#0761E0</color>
  <color name="launch_icon_background">#0761E0</color>
</resources>
