import { useEffect, useState } from 'react';

const CHECK_MS = 1000;

/**
 * Waits for something that is changed outside the app, in the system's settings or dialogs, and calls `onMet`.
 * Returns true once it is known not to hold yet. Both functions must keep their identity.
 */
export const useCondition = (holds, onMet) => {
  const [waiting, setWaiting] = useState(false);

  useEffect(() => {
    let isMounted = true;
    const check = async () => {
      const isMet = await holds();
      if (!isMounted) return;
      if (isMet) onMet();
      else setWaiting(true);
    };
    check();
    const timer = setInterval(check, CHECK_MS);
    return () => {
      isMounted = false;
      clearInterval(timer);
    };
  }, [holds, onMet]);

  return waiting;
};
