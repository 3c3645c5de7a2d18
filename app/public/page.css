html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
}

/* The splash screen, until the app has drawn something. */
#root:empty {
  background: url('/icon.svg') center / 96px no-repeat;
}
