<resources>
    <color name="accent">#E8B4A6</color>
    <color name="window_background">#1A1210</color>
</resources>
