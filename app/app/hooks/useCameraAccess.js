import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { hasCameraAccess, requestCamera } from '../devices/camera/access';

/** Asks for the camera on mount. `access` is 'asking', 'granted', or the reason why there is no picture. */
export const useCameraAccess = () => {
  const [access, setAccess] = useState('asking');

  const ask = useCallback(() => requestCamera().then(setAccess, () => setAccess('unavailable')), []);
  const fail = useCallback(() => setAccess('unavailable'), []);

  useEffect(() => {
    ask();
  }, [ask]);

  // Coming back from the system's settings.
  useEffect(() => {
    if (access !== 'blocked') return undefined;
    const returning = AppState.addEventListener('change', async (state) => {
      if (state === 'active' && (await hasCameraAccess())) setAccess('granted');
    });
    return () => returning.remove();
  }, [access]);

  return { access, ask, fail };
};
