<!-- Android draws only the alpha channel, so the window and the check mark are cut out. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-8" android:translateY="-8">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M16.25,53.75 V28.25 h4 v-6 h4 v-6 h4 v-6 h7.5 v6 h4 v6 h4 v6 h4 v25.5 Z M29.4,25 a2.6,2.6 0 1 0 5.2,0 a2.6,2.6 0 1 0 -5.2,0 Z M23.59,42.41 L28.59,47.41 A2,2 0 0 0 31.48,47.34 L40.98,36.84 A2,2 0 0 0 38.02,34.16 L29.93,43.1 L26.41,39.59 A2,2 0 0 0 23.59,42.41 Z" />
    </group>
</vector>
