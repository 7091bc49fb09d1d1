<resources>
    <color name="accent">#147A4B</color>
    <color name="ground">#FFFFFF</color>
    <color name="ic_launcher_background">#147A4B</color>
</resources>
