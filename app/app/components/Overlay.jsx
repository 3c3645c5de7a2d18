import { useEffect, useLayoutEffect } from 'react';
import { BackHandler } from 'react-native';
import { leaveField } from '../devices/keyboard/focus';
import { useOverlays } from './OverlayHost';

/**
 * Hands its children to the screen's OverlayHost. React Native's Modal would not do: iOS presents only one
 * at a time, and on Android it is a window of its own, which takes a keyboard reader's keys away.
 */
const Overlay = ({ layer, onClose, children }) => {
  // A field left behind the dialog would keep the keyboard open, and take its keys.
  useLayoutEffect(leaveField, []);

  useLayoutEffect(() => {
    useOverlays.setState({ [layer]: { children, onClose } });
  }, [layer, children, onClose]);

  useLayoutEffect(
    () => () => useOverlays.setState(({ [layer]: closed, ...others }) => others, true),
    [layer],
  );

  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      Object.values(useOverlays.getState()).pop()?.onClose?.();
      return true;
    });
    return () => listener.remove();
  }, []);

  return null;
};

export default Overlay;
