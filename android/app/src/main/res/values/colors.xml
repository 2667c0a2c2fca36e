<!-- These match src/presentation/constants/theme.ts. -->
<resources>
    <color name="brand">#1E40AF</color>
    <color name="control">@color/brand</color>
    <color name="page">#F1F5F9</color>
</resources>
