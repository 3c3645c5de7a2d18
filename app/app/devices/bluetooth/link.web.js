/** A browser has no Bluetooth Classic. Callers look at `supported` before anything else. */
export const bluetooth = { supported: false };
