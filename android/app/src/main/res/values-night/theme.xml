<resources>
    <color name="page">#12141C</color>
    <color name="thread">#A3B1FF</color>
    <bool name="light_theme">false</bool>
</resources>
