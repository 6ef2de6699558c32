<resources>
    <color name="ground">#FFFFFF</color>
    <color name="accent">#006B7D</color>
</resources>
