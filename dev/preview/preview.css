@font-face {
  font-family: 'Fraunces-SemiBold';
  src: url('../../src/assets/fonts/Fraunces-SemiBold.ttf');
}
@font-face {
  font-family: 'Inter-Regular';
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-Medium';
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}
* {
  scrollbar-width: none;
}

/* react-native-safe-area-context measures this element. The values are an iPhone's. */
.has-insets div[style*='safe-area-inset-top'] {
  padding-top: 47px !important;
  padding-bottom: 34px !important;
}
