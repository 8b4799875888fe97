<!-- Written by scripts/drawIcons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp" android:height="288dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:rotation="10" android:pivotX="54" android:pivotY="54" android:scaleX="1" android:scaleY="1">
        <path android:fillColor="#F5DD8B" android:fillType="evenOdd" android:pathData="M47.2,36h13.6q1.7,0 2.9,1.2l5.1,5.1q1.2,1.2 1.2,2.9V78q0,4 -4,4H42q-4,0 -4,-4V45.2q0,-1.7 1.2,-2.9l5.1,-5.1q1.2,-1.2 2.9,-1.2zM54,39.4a2.5,2.5 0,1 0,0 5a2.5,2.5 0,1 0,0 -5z" />
        <path android:fillColor="#171A26" android:fillType="evenOdd" android:pathData="M50.4,49.5q3.6,4 7.2,0l4,1.3q0.9,0.3 1.4,1.1l3,5.1l-4.2,2.4l-1.3,-1.9V68.6q0,0.9 -0.9,0.9H48.4q-0.9,0 -0.9,-0.9V57.5l-1.3,1.9l-4.2,-2.4l3,-5.1q0.5,-0.8 1.4,-1.1z" />
        <path android:strokeColor="#2238C4" android:strokeWidth="1.6" android:strokeLineCap="round" android:pathData="M43.6,76.3l3.4,-1M49.3,76.3l3.4,-1M55,76.3l3.4,-1M60.7,76.3l3.4,-1" />
        <path android:strokeColor="@color/thread" android:strokeWidth="1.6" android:strokeLineCap="round" android:pathData="M54,41.4C46,30 47.4,23.6 53,23.4C59.4,23.2 61.4,30 54,41.4" />
    </group>
</vector>
