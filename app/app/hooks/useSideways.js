import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 600;
const LOW_UNDER = 480;

/** A phone on its side: room for two columns, and none for one thing under another. */
export const useSideways = () => {
  const { width, height } = useWindowDimensions();
  return width >= WIDE_FROM && height < LOW_UNDER;
};
