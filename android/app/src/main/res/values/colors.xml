<resources>
    <color name="background">#F1F4F2</color>
    <color name="brand_surface">#12301F</color>
    <color name="primary">#098653</color>
</resources>
