<!-- The logo stays inside the 66dp circle that every launcher mask keeps. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.1"
        android:scaleY="1.1"
        android:translateX="27.6"
        android:translateY="36.4">
        <path
            android:pathData="M2,25 a22,22 0 0 1 44,0 z M17,25 a7,7 0 0 1 14,0 M24,18 V3 M19,20 L8.5,9.5 M29,20 L39.5,9.5"
            android:strokeColor="#F2CB6B"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2.6" />
    </group>
</vector>
