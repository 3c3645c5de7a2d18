const USUAL_PX = 16;

// react-native-web always reports a font scale of 1. Read once, since asking makes the browser restyle the page.
const SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_PX;

export const useTextScale = () => SCALE;
