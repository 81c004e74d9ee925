<resources>
    <bool name="is_light_theme">false</bool>
    <color name="background">#000000</color>
    <color name="surface">#1C1C1E</color>
    <color name="text">#FFFFFF</color>
    <color name="muted">#A1A1AA</color>
    <color name="primary">#5AA9FF</color>
    <color name="primary_tint">#12294A</color>
    <color name="widget_background">#1C1C1E</color>
</resources>
