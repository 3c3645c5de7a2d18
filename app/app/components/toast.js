import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const SHORT_MS = 3000;
const LONG_MS = 6000;
const JUST_RAISED_MS = 500;

export const useToast = create(() => ({ current: null }));

let timer;
let raisedAt = 0;

export const dismissToast = () => {
  clearTimeout(timer);
  useToast.setState({ current: null });
};

/** Only a failure outlasts the opening of a dialog. An undo would change what the dialog is about. */
export const withdrawToast = () => {
  if (useToast.getState().current?.tone !== 'bad') dismissToast();
};

export const dismissFailure = () => {
  if (useToast.getState().current?.tone === 'bad') dismissToast();
};

/** A toast follows the user to another screen only when it tells why they were sent there. */
export const leaveToastBehind = () => {
  if (performance.now() - raisedAt > JUST_RAISED_MS) dismissToast();
};

/** A short message that replaces the last one. A failure, or an offer to undo, stays longer. */
export const toast = (text, { tone, actionLabel, onAction } = {}) => {
  clearTimeout(timer);
  raisedAt = performance.now();
  useToast.setState({ current: { text, tone, actionLabel, onAction } });
  AccessibilityInfo.announceForAccessibility(text);
  timer = setTimeout(dismissToast, onAction || tone === 'bad' ? LONG_MS : SHORT_MS);
};
