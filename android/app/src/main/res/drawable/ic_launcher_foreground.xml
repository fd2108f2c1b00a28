<!-- Written by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="31.5"
        android:translateY="31.5"
        android:scaleX="0.9375"
        android:scaleY="0.9375">
        <path
            android:pathData="M4.5 4h17a3.5 3.5 0 0 1 3.5 3.5v34.7a1.8 1.8 0 0 1-1.8 1.8h-5.4a1.8 1.8 0 0 1-1.8-1.8V7.6H4.6v34.6a1.8 1.8 0 0 1-3.6 0V7.5A3.5 3.5 0 0 1 4.5 4zM20.5 21.6a2.4 2.4 0 1 0 0 4.8a2.4 2.4 0 1 0 0-4.8z"
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd" />
        <path
            android:pathData="M30 18.8a10.8 10.8 0 0 1 0 10.4M36 14.7a18 18 0 0 1 0 18.6M42 10.6a25.3 25.3 0 0 1 0 26.8"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="3.6"
            android:strokeLineCap="round" />
    </group>
</vector>
