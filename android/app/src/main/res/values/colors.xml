<resources>
  <color name="splashscreen_background">#1F2328</color>
  <color name="iconBackground">#1F2328</color>
  <color name="colorPrimary">#775A12</color>
</resources>