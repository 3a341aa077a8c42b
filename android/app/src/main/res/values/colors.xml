<resources>
    <color name="brand">#653228</color>
    <color name="brand_light">#8B4A3F</color>
    <color name="accent">#653228</color>
    <color name="window_background">#FAF6F5</color>
</resources>
