<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <gradient
    android:angle="315"
    android:endColor="#0A2F66"
    android:startColor="#0761E0" />
</shape>
