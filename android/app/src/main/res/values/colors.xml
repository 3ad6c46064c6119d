<resources>
    <color name="brand_background">#0F0F0F</color>
    <color name="brand_accent">#7D6000</color>
</resources>
