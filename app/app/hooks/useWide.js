import { useWindowDimensions } from 'react-native';

const TWO_PANES_FROM = 768;

export const useWide = () => useWindowDimensions().width >= TWO_PANES_FROM;
