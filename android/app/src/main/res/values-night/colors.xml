<resources>
    <color name="background">#15181F</color>
    <color name="primary">#9DB9DD</color>
</resources>
