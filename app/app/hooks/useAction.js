import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { Refusal } from '../../../rules/index.js';
import { toast } from '../components/toast';
import { useErrorText } from './useErrorText';

/**
 * Runs what a tap starts, once at a time: a second tap meanwhile does nothing. A failure is shown as a
 * toast, or handed to `onError(error, text)`, and `run` then resolves to undefined.
 */
export const useAction = (action, { onError } = {}) => {
  const errorText = useErrorText();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = { action, onError, errorText };
  });

  const run = useCallback(async (...args) => {
    if (running.current) return undefined;
    running.current = true;
    setBusy(true);
    try {
      return await latest.current.action(...args);
    } catch (error) {
      if (!(error instanceof Refusal)) console.error(error);
      const text = latest.current.errorText(error);
      if (latest.current.onError) latest.current.onError(error, text);
      else toast(text, { tone: 'bad' });
      return undefined;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }, []);

  return { run, busy };
};
