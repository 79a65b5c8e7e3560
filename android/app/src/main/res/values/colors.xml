<resources>
    <color name="brand">#15803D</color>
    <color name="accent">#15803D</color>
    <color name="bootsplash_background">#F9FAFB</color>
</resources>
