/** A phone has no window to listen to: KeyCatcher and useScanGuard take its keys. */
export const listenToKeys = () => undefined;
