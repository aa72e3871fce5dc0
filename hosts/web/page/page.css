@font-face {
  font-family: Roboto-Regular;
  src: url('@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf');
}

@font-face {
  font-family: Roboto-Medium;
  font-weight: 500;
  src: url('@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf');
}

@font-face {
  font-family: Roboto-Bold;
  font-weight: 700;
  src: url('@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  height: 100%;
  background: #3e3f43;
}

/* The body is the phone's window. Containment keeps fixed overlays inside it. */
body {
  height: 100%;
  margin: 0 auto;
  contain: strict;
  background: #000;
}

@media (min-width: 600px) {
  body {
    width: 412px;
  }
}

#root {
  display: flex;
  height: 100%;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
  /* Room for a field's label and error when it is scrolled into view. */
  scroll-margin-block: 64px;
}

textarea {
  field-sizing: content;
}

.notice {
  margin: auto;
  padding: 32px;
  color: #f5f5f5;
  font: 16px/1.5 Roboto-Regular;
  text-align: center;
  overflow-wrap: anywhere;
}

.notice h1 {
  font: 500 22px Roboto-Medium;
}
