<!-- assets/icon.svg, shrunk into the part of an adaptive icon that every mask keeps. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.7" android:scaleY="0.7">
        <path android:fillColor="#FBFBF6" android:pathData="M22,54 a32,32 0 1,0 64,0 a32,32 0 1,0 -64,0 z" />
        <path android:fillColor="#2F7FCB" android:pathData="M22,54 a32,32 0 0,0 64,0 z" />
        <path android:strokeColor="#1C201B" android:strokeWidth="7"
            android:pathData="M22,54 a32,32 0 1,0 64,0 a32,32 0 1,0 -64,0 z" />
        <path android:fillColor="#1C201B" android:pathData="M46,40 h16 l-8,13 z" />
    </group>
</vector>
