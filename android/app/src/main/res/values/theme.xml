<resources>
    <color name="page">#FAF9F6</color>
    <color name="thread">#2238C4</color>
    <color name="icon_background">#2238C4</color>
    <bool name="light_theme">true</bool>
</resources>
