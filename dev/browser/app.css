@font-face {
  font-family: ReadexPro-Regular;
  src: url('../../assets/fonts/ReadexPro-Regular.ttf');
}
@font-face {
  font-family: ReadexPro-Medium;
  src: url('../../assets/fonts/ReadexPro-Medium.ttf');
}
@font-face {
  font-family: ReadexPro-SemiBold;
  src: url('../../assets/fonts/ReadexPro-SemiBold.ttf');
}
@font-face {
  font-family: AmiriQuran-Regular;
  src: url('../../assets/fonts/AmiriQuran-Regular.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  margin: 0;
}

#app {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: hidden;
}

/* On a phone, a Text's `left` is the start of the layout's direction. */
[style*='text-align: left']:not(input, textarea) {
  text-align: start !important;
}

/* A multi-line input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* The app draws its own focus border. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* A delivered reminder. */
body > output {
  position: fixed;
  inset: 12px 12px auto;
  padding: 12px 16px;
  border-radius: 16px;
  background: #fff;
  box-shadow: 0 8px 24px #0005;
  color: #2d3748;
  font: 14px/1.5 ReadexPro-Regular;
  white-space: pre-line;
}
