<resources>
    <color name="accent">#FFA028</color>
    <color name="background">#12100D</color>
</resources>
