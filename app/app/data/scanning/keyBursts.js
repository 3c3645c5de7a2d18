// A reader types a character every 1 to 40 ms. A fast typist can match that for two keys, but not for a word.
const READER_GAP_MS = 50;
// How long a lone key is held back, in case it is the first of a scan.
export const FIRST_WAIT_MS = 60;
// A Bluetooth reader can stall in the middle of a code.
const BURST_WAIT_MS = 150;
const NEW_BURST_MS = 400;
const LATE_TIMER_MS = 15;
const SHORTEST_WITH_SUFFIX = 3;
const SHORTEST_WITHOUT_SUFFIX = 6;

const isFast = (keys) => {
  const gaps = keys.slice(1).map((key, place) => key.at - keys[place].at);
  return gaps.filter((gap) => gap <= READER_GAP_MS).length >= gaps.length * 0.7;
};

/**
 * Tells a reader's keys from a person's by their pace. Keys `{text, at}` are held until that is known; then either
 * `onScan(text, keys)` or `onTyped(keys)` gets them. A suffix ends a scan at once, with no wait. Keys that all say
 * `mayBePasted` need one.
 *
 * `knowsPressTimes` says that `at` is when a key was pressed. Where it is only when the app heard of it, a long gap
 * is the app's own freeze and ends nothing.
 */
export const createKeyBursts = ({
  onScan,
  onTyped,
  knowsPressTimes = false,
  now = () => performance.now(),
}) => {
  let held = [];
  let timer;
  let scannedAt = -Infinity;

  const settle = (shortest) => {
    clearTimeout(timer);
    const keys = held;
    held = [];
    const text = keys.map((key) => key.text).join('');
    const isScan = text.length >= shortest && isFast(keys);
    if (isScan) onScan(text, keys);
    else if (keys.length > 0) onTyped(keys);
    return isScan;
  };

  const flush = () => settle(held.every((key) => key.mayBePasted) ? Infinity : SHORTEST_WITHOUT_SUFFIX);

  const wait = (ms, mayExtend) => {
    const due = now() + ms;
    clearTimeout(timer);
    // A late timer means that the app was busy, and the next key may be waiting behind it.
    timer = setTimeout(() => (mayExtend && now() - due > LATE_TIMER_MS ? wait(ms, false) : flush()), ms);
  };

  return {
    flush,

    isHolding: () => held.length > 0,

    add(key) {
      if (knowsPressTimes && held.length > 0 && key.at - held.at(-1).at > NEW_BURST_MS) flush();
      held.push(key);
      wait(held.length > 1 ? BURST_WAIT_MS : FIRST_WAIT_MS, true);
    },

    /** Enter or Tab. Says whether the reader sent it, in which case nothing else may act on it. */
    suffix(at) {
      // The second half of CR LF.
      if (held.length === 0) return at - scannedAt <= FIRST_WAIT_MS;
      const isScan = settle(SHORTEST_WITH_SUFFIX);
      if (isScan) scannedAt = at;
      return isScan;
    },
  };
};
