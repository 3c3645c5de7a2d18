import { NavigationContext } from '@react-navigation/native';
import { useContext, useLayoutEffect, useRef } from 'react';
import { ScanLayerContext } from '../devices/scanStream';

/** Keeps the latest `handler` subscribed for the dialog around the caller, or else for its screen while focused. */
export const useFrontListener = (subscribe, handler, enabled) => {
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
