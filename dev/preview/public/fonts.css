/* The family names are the PostScript names under which the phones register these files. */
@font-face {
  font-family: IBMPlexSans-Regular;
  src: url('fonts/IBMPlexSans-Regular.ttf');
}
@font-face {
  font-family: IBMPlexSans-Medium;
  src: url('fonts/IBMPlexSans-Medium.ttf');
}
@font-face {
  font-family: IBMPlexSans-SemiBold;
  src: url('fonts/IBMPlexSans-SemiBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('fonts/MaterialDesignIcons.ttf');
}
