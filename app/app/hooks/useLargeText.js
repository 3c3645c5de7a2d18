import { useTextScale } from './useTextScale';

const LARGE_ABOVE = 1.3;

/** Whether text is so large that what sat side by side must stack. */
export const useLargeText = () => useTextScale() > LARGE_ABOVE;
