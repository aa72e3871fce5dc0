<!-- The shapes of assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#ffffff" android:fillType="evenOdd" android:pathData="M36,54a18,18 0 1,0 36,0a18,18 0 1,0 -36,0z M41,53a14,14 0 1,0 28,0a14,14 0 1,0 -28,0z M46,52a10,10 0 1,0 20,0a10,10 0 1,0 -20,0z M50,51.5a6.5,6.5 0 1,0 13,0a6.5,6.5 0 1,0 -13,0z M54,51a3,3 0 1,0 6,0a3,3 0 1,0 -6,0z M31,31h12v3h-9v9h-3z M77,31v12h-3v-9h-9v-3z M77,77h-12v-3h9v-9h3z M31,77v-12h3v9h9v3z" />
</vector>
