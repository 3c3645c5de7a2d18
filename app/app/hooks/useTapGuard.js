import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 350;
const RESTING = { pointerEvents: 'none' };

/**
 * `[style, rest]` for controls whose meaning changes after a tap. `rest()` makes a View with that style deaf for as
 * long as a double tap takes, so that its second half can't pay the balance or remove the next line.
 */
export const useTapGuard = (startsResting = false) => {
  const [resting, setResting] = useState(startsResting);
  useEffect(() => {
    if (!resting) return undefined;
    const timer = setTimeout(() => setResting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [resting]);
  return [resting ? RESTING : undefined, () => setResting(true)];
};
