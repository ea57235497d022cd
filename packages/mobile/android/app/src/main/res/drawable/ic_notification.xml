<?xml version="1.0" encoding="utf-8"?>
<!-- Referenced by name from src/platform/notifeePush.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <group android:translateX="-24" android:translateY="-22">
        <path
            android:name="filter"
            android:fillColor="#ffffff"
            android:pathData="M52.2,24h3.6a1.2,1.2 0,0 1,1.2 1.2V26.7C60.6,26.9 63.6,27.4 66.1,28.2a1,1 0,0 1,-0.3 1.9H42.2a1,1 0,0 1,-0.3 -1.9C44.4,27.4 47.4,26.9 51,26.7V25.2a1.2,1.2 0,0 1,1.2 -1.2z M43,31.5H65L63.8,48.1H72.5a1.5,1.5 0,0 1,0 3H35.5a1.5,1.5 0,0 1,0 -3H44.2z" />
        <path
            android:name="candle"
            android:fillColor="#ffffff"
            android:pathData="M53,52.5h2V60.5H57.2a1.5,1.5 0,0 1,1.5 1.5V73a1.5,1.5 0,0 1,-1.5 1.5H55V78.6a1,1 0,0 1,-2 0V74.5H50.8a1.5,1.5 0,0 1,-1.5 -1.5V62a1.5,1.5 0,0 1,1.5 -1.5H53z" />
    </group>
</vector>
