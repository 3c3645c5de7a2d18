import { useWindowDimensions } from 'react-native';

/** How much larger than usual the user has asked text to be. */
export const useTextScale = () => useWindowDimensions().fontScale;
