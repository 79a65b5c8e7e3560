@import '@fontsource-variable/roboto';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  display: flex;
  flex: 1;
  height: 100%;
  min-width: 0;
  margin: 0;
  overflow: hidden;
}

/* Android's system font. Icons set their own family inline. */
body :not([style*='font-family']) {
  font-family: 'Roboto Variable', sans-serif;
}

* {
  scrollbar-width: none;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}
