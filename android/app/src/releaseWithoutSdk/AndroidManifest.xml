<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Only the handheld camera has a use for this, whatever a library may ask for. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
