<?xml version="1.0" encoding="utf-8"?>
<!-- The logo, inside a splash icon's 192 dp circular mask. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="116"
    android:viewportHeight="116">
    <group android:translateX="26" android:translateY="26">
        <path
            android:fillColor="#FF7A45"
            android:pathData="M32,9 c1,7 9,10 9,18 a9,9 0 0 1 -18,0 c0,-4 2,-6 4,-8 c0,3 1,4 3,4 c-1,-5 0,-10 2,-14 z" />
        <path android:fillColor="#FFFFFF" android:pathData="M23,40 h18 l2,6 H21 z M20,49 h24 l2,6 H18 z" />
        <path
            android:pathData="M16,17 a19,19 0 0 0 0,19 M48,17 a19,19 0 0 1 0,19"
            android:strokeColor="#8FACFF"
            android:strokeLineCap="round"
            android:strokeWidth="3" />
    </group>
</vector>
