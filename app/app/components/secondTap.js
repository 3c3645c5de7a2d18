import { create } from 'zustand';

export const DOUBLE_TAP_MS = 350;
// What a tap starts may have to wait for the disk before the screen changes.
const CAUSED_WITHIN_MS = 1000;
// A thumb's second tap doesn't land exactly on its first.
const SHIELD_SIZE = 96;

/** The square that takes no tap for the moment, as a style, or null. `TapShield` draws it. */
export const useShield = create(() => ({ square: null }));

let lastTap = null;
let timer;

export const noteTap = (x, y) => {
  lastTap = { x, y, at: performance.now() };
};

/**
 * Call it when a dialog or a screen comes or goes. If a tap did that, the place of the tap is covered for as long as
 * a double tap takes, so its second half presses nothing that has appeared there. The rest of the screen stays live.
 */
export const shieldLastTap = () => {
  if (!lastTap || performance.now() - lastTap.at > CAUSED_WITHIN_MS) return;
  const [left, top] = [lastTap.x, lastTap.y].map((centre) => centre - SHIELD_SIZE / 2);
  useShield.setState({ square: { left, top, width: SHIELD_SIZE, height: SHIELD_SIZE } });
  clearTimeout(timer);
  timer = setTimeout(() => useShield.setState({ square: null }), DOUBLE_TAP_MS);
};
