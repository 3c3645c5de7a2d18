import { createKeyBursts } from '../../data/scanning/keyBursts.js';
import { scanStream } from '../scanStream';

const IDLE_MS = 2000;

/** Reads keys out of the ever-growing text of the unseen field that holds a phone's focus. */
export const createCaughtText = () => {
  let seen = '';
  let changedAt = 0;
  let cleared = '';

  const bursts = createKeyBursts({
    onScan: (text) => scanStream.scan(text, 'keyboard'),
    // Each key gets a turn of its own, so that its handler sees the state that the last one left.
    onTyped: (keys) => keys.forEach(({ text }) => setTimeout(() => scanStream.type(text))),
  });

  const take = (character, at) => {
    if (!/[\r\n\t]/.test(character)) bursts.add({ text: character, at });
    else if (!bursts.suffix(at) && character !== '\t') setTimeout(() => scanStream.type('Enter'));
  };

  return {
    change(text) {
      // The native side ignores a clearing that crosses a key, and then the old text is still there.
      const before = cleared && text.startsWith(cleared) && text !== cleared ? cleared : seen;
      const added = text.startsWith(before) ? text.slice(before.length) : '';
      seen = text;
      cleared = '';
      changedAt = performance.now();
      [...added].forEach((character) => take(character, changedAt));
    },

    press(key) {
      if (key !== 'Backspace') return;
      bursts.flush();
      setTimeout(() => scanStream.type(key));
    },

    endsScan: () => bursts.isHolding() && bursts.suffix(performance.now()),

    /** True once when the field should be emptied, which is only ever between scans. */
    isStale() {
      if (!seen || performance.now() - changedAt < IDLE_MS) return false;
      cleared = seen;
      seen = '';
      return true;
    },
  };
};
