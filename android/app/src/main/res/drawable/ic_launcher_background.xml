<!-- Written by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0 0h108v108H0z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="linear"
                android:startX="21"
                android:startY="15"
                android:endX="87"
                android:endY="93"
                android:startColor="#1488D0"
                android:centerColor="#075E9B"
                android:endColor="#053F6B" />
        </aapt:attr>
    </path>
</vector>
