<!-- The light colours of src/theme/colors.ts that are needed before JavaScript runs. -->
<resources>
    <color name="primary">#0A7683</color>
    <color name="header">#0B3640</color>
    <color name="background">#F2F5F6</color>
    <color name="accent">@color/primary</color>
</resources>
