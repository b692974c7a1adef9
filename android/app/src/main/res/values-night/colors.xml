<resources>
    <color name="page">#0F1226</color>
    <color name="brand">#A5B4FC</color>
</resources>
