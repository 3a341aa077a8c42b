<resources>
    <color name="accent">#EBB9AB</color>
    <color name="window_background">#16100E</color>
</resources>
