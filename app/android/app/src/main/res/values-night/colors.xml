<resources>
    <color name="ground">#0C1417</color>
    <color name="accent">#5CCBDC</color>
</resources>
