<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
    <!-- The app is offline. No library may add the network to a release. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
