<resources>
    <color name="brand_accent">#DFC176</color>
</resources>
