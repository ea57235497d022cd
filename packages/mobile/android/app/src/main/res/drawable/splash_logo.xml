<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 masks this drawable to a centered circle of 192dp. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="18" android:translateY="18">
        <path
            android:name="filter"
            android:fillColor="@color/text_primary"
            android:pathData="M52.2,24h3.6a1.2,1.2 0,0 1,1.2 1.2V26.7C60.6,26.9 63.6,27.4 66.1,28.2a1,1 0,0 1,-0.3 1.9H42.2a1,1 0,0 1,-0.3 -1.9C44.4,27.4 47.4,26.9 51,26.7V25.2a1.2,1.2 0,0 1,1.2 -1.2z M43,31.5H65L63.8,48.1H72.5a1.5,1.5 0,0 1,0 3H35.5a1.5,1.5 0,0 1,0 -3H44.2z" />
        <path
            android:name="glass"
            android:fillColor="@color/text_primary"
            android:fillAlpha="0.16"
            android:pathData="M37.6,52.5H70.4L68,79.5A5,5 0,0 1,63 84H45A5,5 0,0 1,40 79.5z" />
        <path
            android:name="candle"
            android:fillColor="@color/price_up"
            android:pathData="M53,52.5h2V60.5H57.2a1.5,1.5 0,0 1,1.5 1.5V73a1.5,1.5 0,0 1,-1.5 1.5H55V78.6a1,1 0,0 1,-2 0V74.5H50.8a1.5,1.5 0,0 1,-1.5 -1.5V62a1.5,1.5 0,0 1,1.5 -1.5H53z" />
    </group>
</vector>
