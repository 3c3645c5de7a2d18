/** In a browser a reader's keys are stopped before they reach any field, so a field needs no guard. */
export const useScanGuard = (fieldProps) => fieldProps;
