<resources>
    <color name="primary">#7bcb8c</color>
    <color name="window_background">#121212</color>
</resources>
