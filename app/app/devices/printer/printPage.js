import { printAsync } from 'expo-print';

/** False when the dialog was closed without printing, which only iOS tells, and by rejecting. */
export const printPage = async (html) => {
  try {
    await printAsync({ html });
    return true;
  } catch (error) {
    if (error.code === 'ERR_PRINT_INCOMPLETE') return false;
    throw error;
  }
};
