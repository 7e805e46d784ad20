<resources>
  <color name="background">#111113</color>
  <color name="primary">#5AA9FF</color>
</resources>
