<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- For Metro. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
