<!-- The paths of docs/images/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M41.5,46L49.6,33.9a5.3,5.3 0 0 1 8.8,0L66.5,46"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="3.6" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M32.5,44.5h43a3,3 0 0 1 0,6h-43a3,3 0 0 1 0,-6z" />
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M33.4,52.5h41.2l-3.4,17.2a6,6 0 0 1 -5.9,4.8H42.7a6,6 0 0 1 -5.9,-4.8zM43.2,57.5h1a1,1 0 0 1 1,1v10a1,1 0 0 1 -1,1h-1a1,1 0 0 1 -1,-1v-10a1,1 0 0 1 1,-1zM47.7,57.5a0.7,0.7 0 0 1 0.7,0.7v10.6a0.7,0.7 0 0 1 -0.7,0.7a0.7,0.7 0 0 1 -0.7,-0.7v-10.6a0.7,0.7 0 0 1 0.7,-0.7zM51.2,57.5h2a1,1 0 0 1 1,1v10a1,1 0 0 1 -1,1h-2a1,1 0 0 1 -1,-1v-10a1,1 0 0 1 1,-1zM56.7,57.5a0.7,0.7 0 0 1 0.7,0.7v10.6a0.7,0.7 0 0 1 -0.7,0.7a0.7,0.7 0 0 1 -0.7,-0.7v-10.6a0.7,0.7 0 0 1 0.7,-0.7zM59.9,57.5a0.7,0.7 0 0 1 0.7,0.7v10.6a0.7,0.7 0 0 1 -0.7,0.7a0.7,0.7 0 0 1 -0.7,-0.7v-10.6a0.7,0.7 0 0 1 0.7,-0.7zM63.8,57.5h1a1,1 0 0 1 1,1v10a1,1 0 0 1 -1,1h-1a1,1 0 0 1 -1,-1v-10a1,1 0 0 1 1,-1z" />
</vector>
