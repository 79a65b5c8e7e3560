<resources>
    <color name="accent">#4ADE80</color>
    <color name="bootsplash_background">#0B1120</color>
</resources>
