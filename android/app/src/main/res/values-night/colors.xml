<!-- The launcher icon and the splash screen keep their light colours. -->
<resources>
    <color name="background">#081418</color>
    <color name="accent">#4CC7D4</color>
</resources>
