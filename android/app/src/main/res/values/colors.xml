<resources>
    <color name="bootsplash_background">#3a944e</color>
    <color name="brand">#3a944e</color>
    <color name="primary">#2b7a3d</color>
    <color name="window_background">#f5f7f5</color>
</resources>
