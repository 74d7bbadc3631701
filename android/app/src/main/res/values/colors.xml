<!-- The colours of src/theme/colors.ts that the system draws. -->
<resources>
    <color name="background">#FBFAF7</color>
    <color name="accent">#CF3210</color>
    <color name="icon_background">#0B0B0A</color>
</resources>
