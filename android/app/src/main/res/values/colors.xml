<resources>
    <bool name="is_light_theme">true</bool>
    <color name="brand">#0A6CE8</color>
    <color name="background">#FFFFFF</color>
    <color name="surface">#F2F2F7</color>
    <color name="text">#0B0B0F</color>
    <color name="muted">#63636B</color>
    <color name="primary">#0062D6</color>
    <color name="primary_tint">#E3EEFC</color>
    <color name="widget_background">#FFFFFF</color>
</resources>
