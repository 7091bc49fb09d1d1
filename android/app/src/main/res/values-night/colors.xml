<resources>
    <color name="accent">#4CC38A</color>
    <color name="ground">#151618</color>
</resources>
