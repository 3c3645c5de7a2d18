import { useWindowDimensions } from 'react-native';
import { useTextScale } from './useTextScale';

const TWO_PANES_FROM = 768;

export const useWide = () => useWindowDimensions().width >= TWO_PANES_FROM;

const SIDEWAYS_FROM = 600;
const LOW_UNDER = 480;

/** A phone on its side: room for two columns, and none for one thing under another. */
export const useSideways = () => {
  const { width, height } = useWindowDimensions();
  return width >= SIDEWAYS_FROM && height < LOW_UNDER;
};

const LARGE_ABOVE = 1.3;

/** Whether text is so large that what sat side by side must stack. */
export const useLargeText = () => useTextScale() > LARGE_ABOVE;
