import { Mutex } from 'async-mutex';

/** The layer of every screen. Each open dialog is a layer above it, with a higher `order`. */
export const SCREENS = { order: 0 };

/**
 * Hands scans from every source, and a person's keys, to whoever is in front.
 * A listener is `{layer, isActive(), handle(...)}`.
 */
export const createScanStream = ({ onRefused, onError }) => {
  const layers = new Set([SCREENS]);
  const scanListeners = new Map();
  const keyListeners = new Set();
  const refusalListeners = new Set();

  const refuse = (layer) => {
    refusalListeners.forEach((listener) => listener({ inDialog: layer !== SCREENS }));
    onRefused();
  };
  const frontOf = (candidates) =>
    candidates.reduce((front, layer) => (layer.order > front.order ? layer : front));
  const activeIn = (layer, listeners) =>
    [...listeners].filter((each) => each.layer === layer && each.isActive());

  return {
    open(layer) {
      layers.add(layer);
      return () => layers.delete(layer);
    },

    onScan(listener) {
      // A queue for each listener, so that one which waits for a dialog doesn't hold up that dialog's scans.
      scanListeners.set(listener, new Mutex());
      return () => scanListeners.delete(listener);
    },

    onKey(listener) {
      keyListeners.add(listener);
      return () => keyListeners.delete(listener);
    },

    /** Tells of each scan that nobody was there to take. */
    onNotTaken(listener) {
      refusalListeners.add(listener);
      return () => refusalListeners.delete(listener);
    },

    /**
     * A scan belongs to whoever was in front when it was made, however long it then waits for its turn.
     * A dialog that closes on a scan names the `layer` that it hands that scan on to.
     */
    async scan(text, source, layer = frontOf([...layers].filter((each) => !each.passesScans))) {
      const listener = activeIn(layer, scanListeners.keys()).pop();
      if (!listener) return refuse(layer);
      return scanListeners
        .get(listener)
        .runExclusive(() => (scanListeners.has(listener) ? listener.handle(text, source) : refuse(layer)))
        .catch(onError);
    },

    /** A promise that the scans made so far in `layer` are dealt with, or null if none is waiting. */
    backlog(layer) {
      const busy = [...scanListeners].filter(([each, queue]) => each.layer === layer && queue.isLocked());
      return busy.length > 0 ? Promise.all(busy.map(([, queue]) => queue.waitForUnlock())) : null;
    },

    /** Says whether anyone listened. */
    type(key) {
      const listeners = activeIn(frontOf([...layers]), keyListeners);
      listeners.forEach((listener) => listener.handle(key));
      return listeners.length > 0;
    },
  };
};
