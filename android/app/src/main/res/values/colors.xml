<resources>
    <color name="background">#FBF7F1</color>
    <color name="primary">#173A6B</color>
    <color name="ic_launcher_background">#173A6B</color>
</resources>
