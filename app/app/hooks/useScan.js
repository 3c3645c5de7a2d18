import { NavigationContext } from '@react-navigation/native';
import { useContext, useLayoutEffect, useRef } from 'react';
import { ScanLayerContext, scanStream } from '../devices/scanStream';

/** Keeps the latest `handler` subscribed for the dialog around the caller, or else for its screen while focused. */
const useFrontListener = (subscribe, handler, enabled) => {
  const layer = useContext(ScanLayerContext);
  const navigation = useContext(NavigationContext);
  const latest = useRef();

  useLayoutEffect(() => {
    latest.current = { handler, enabled, navigation };
  });

  useLayoutEffect(
    () =>
      subscribe({
        layer,
        isActive: () => latest.current.enabled && (latest.current.navigation?.isFocused() ?? true),
        handle: (...values) => latest.current.handler?.(...values),
      }),
    [subscribe, layer],
  );
};

/**
 * Calls `handler(text, source)` for each scan made while the caller is in front. The source is 'keyboard', 'serial',
 * 'camera' or 'typed'. An async handler finishes before the next scan reaches it.
 */
export const useScan = (handler, { enabled = true } = {}) =>
  useFrontListener(scanStream.onScan, handler, enabled);

/**
 * Calls `handler(key)` for each key that a person, never a reader, presses on a hardware keyboard outside a text
 * field: a character, or a name such as 'Enter' or 'Backspace'.
 */
export const useTypedKeys = (handler, { enabled = true } = {}) =>
  useFrontListener(scanStream.onKey, handler, enabled);
