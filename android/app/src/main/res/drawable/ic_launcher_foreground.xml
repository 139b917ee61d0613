<!-- The shapes of assets/icon/icon.svg, centred in the adaptive icon's 72 dp visible area. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group
        android:translateX="12"
        android:translateY="12">
        <path
            android:pathData="M13,33 C24,33 24,15 35,15"
            android:strokeColor="#FFA028"
            android:strokeWidth="4.4" />
        <path
            android:fillColor="#F4EFE6"
            android:pathData="M8.6,33 a4.4,4.4 0 1,0 8.8,0 a4.4,4.4 0 1,0 -8.8,0 Z M30.6,15 a4.4,4.4 0 1,0 8.8,0 a4.4,4.4 0 1,0 -8.8,0 Z" />
    </group>
</vector>
