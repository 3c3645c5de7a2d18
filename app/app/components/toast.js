import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const SHORT_MS = 3000;
const LONG_MS = 6000;

export const useToast = create(() => ({ current: null }));

let timer;

export const dismissToast = () => {
  clearTimeout(timer);
  useToast.setState({ current: null });
};

/** An offer to undo lapses when a dialog opens: it would change what the dialog is about. */
export const withdrawOffer = () => {
  if (useToast.getState().current?.onAction) dismissToast();
};

/** A short message that replaces the last one. A failure, or an offer to undo, stays longer. */
export const toast = (text, { tone, actionLabel, onAction } = {}) => {
  clearTimeout(timer);
  useToast.setState({ current: { text, tone, actionLabel, onAction } });
  AccessibilityInfo.announceForAccessibility(text);
  timer = setTimeout(dismissToast, onAction || tone === 'bad' ? LONG_MS : SHORT_MS);
};
