<resources>
    <color name="background">#0B0B0A</color>
    <color name="accent">#FF5533</color>
</resources>
