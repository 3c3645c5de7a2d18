const USUAL_PX = 16;

// react-native-web always reports a font scale of 1.
export const useTextScale = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_PX;
