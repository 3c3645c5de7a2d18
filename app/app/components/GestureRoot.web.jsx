// A browser's stack has no gestures, and the library would bring Reanimated along: a fifth of the download.
export { Fragment as default } from 'react';
