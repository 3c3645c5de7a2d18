import { useCallback, useEffect, useRef, useState } from 'react';
import { DOUBLE_TAP_MS } from '../components/secondTap';

const RESTING = { pointerEvents: 'none' };

/**
 * `[style, rest, unlessResting]` for controls whose meaning changes after a tap. `rest()` makes a View with that style
 * deaf for as long as a double tap takes, so that its second half can't pay the balance or remove the next line.
 * The style needs a render and stops no key, so such a handler is wrapped in `unlessResting` too.
 */
export const useTapGuard = (startsResting = false) => {
  const [resting, setResting] = useState(startsResting);
  const isDeaf = useRef(startsResting);
  const timer = useRef(null);

  const rest = useCallback(() => {
    const deafen = (deaf) => {
      isDeaf.current = deaf;
      setResting(deaf);
    };
    deafen(true);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => deafen(false), DOUBLE_TAP_MS);
  }, []);

  useEffect(() => {
    if (isDeaf.current) rest();
    return () => clearTimeout(timer.current);
  }, [rest]);

  const unlessResting = (handler) => (value) => (isDeaf.current ? undefined : handler(value));
  return [resting ? RESTING : undefined, rest, unlessResting];
};
