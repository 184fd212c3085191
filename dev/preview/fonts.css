@font-face {
  font-family: Roboto-Regular;
  src: url('../../src/shared/assets/fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: Roboto-Medium;
  src: url('../../src/shared/assets/fonts/Roboto-Medium.ttf');
}
@font-face {
  font-family: Roboto-Bold;
  src: url('../../src/shared/assets/fonts/Roboto-Bold.ttf');
}
@font-face {
  font-family: Feather;
  src: url('@react-native-vector-icons/feather/fonts/Feather.ttf');
}
