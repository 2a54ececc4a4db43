<!-- Android draws a notification icon from its alpha channel only. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.46"
        android:scaleY="0.46"
        android:translateX="0.96"
        android:translateY="5.3">
        <path
            android:pathData="M2,25 a22,22 0 0 1 44,0 z M17,25 a7,7 0 0 1 14,0 M24,18 V3 M19,20 L8.5,9.5 M29,20 L39.5,9.5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.6" />
    </group>
</vector>
