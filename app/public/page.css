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

/* A double tap must neither select a label nor zoom the page. */
[role='button'],
[role='radio'],
[role='checkbox'] {
  -webkit-user-select: none;
  user-select: none;
  touch-action: manipulation;
}

/* The splash screen, until the app has drawn something. */
#root:empty {
  background: url('/icon.svg') center / 96px no-repeat;
}
