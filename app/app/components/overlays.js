import { create } from 'zustand';

/** The open dialogs of a phone, by layer. Whole-number keys keep them in order, back to front. */
export const useOverlays = create(() => ({}));
