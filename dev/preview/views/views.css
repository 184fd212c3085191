.native-view {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border: 0;
  object-fit: contain;
}

/* A native view never scrolls to its clipped content, such as a sheet that is still below the screen. */
[style*='overflow: hidden']:has([role='dialog']) {
  overflow: clip !important;
}
