<?xml version="1.0" encoding="utf-8"?>
<!-- The logo's silhouette, which the system tints. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="50"
    android:viewportHeight="50">
    <group android:translateX="-7" android:translateY="-7">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M32,9 c1,7 9,10 9,18 a9,9 0 0 1 -18,0 c0,-4 2,-6 4,-8 c0,3 1,4 3,4 c-1,-5 0,-10 2,-14 z" />
        <path android:fillColor="#FFFFFF" android:pathData="M23,40 h18 l2,6 H21 z M20,49 h24 l2,6 H18 z" />
        <path
            android:pathData="M16,17 a19,19 0 0 0 0,19 M48,17 a19,19 0 0 1 0,19"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3" />
    </group>
</vector>
