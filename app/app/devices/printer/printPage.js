import { printAsync } from 'expo-print';

export const printPage = (html) => printAsync({ html });
