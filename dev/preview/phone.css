/* Makes a browser document behave like a phone's window. Storybook uses it too. */

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  color-scheme: light dark;
  font-family: Roboto, 'Noto Sans Devanagari', system-ui, sans-serif;
}

html,
body {
  height: 100%;
  margin: 0;
}

* {
  outline: none;
  scrollbar-width: none;
}

.phone-window {
  position: fixed;
  display: flex;
  flex-direction: column;
  inset: 0;
  overflow: clip;
}

#splash {
  position: fixed;
  inset: 0;
  background: #146c43;
}
