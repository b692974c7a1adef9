<resources>
    <color name="page">#FAFBFC</color>
    <color name="sky_top">#1E1B4B</color>
    <color name="sky_bottom">#4338CA</color>
    <color name="brand">#4F46E5</color>
</resources>
