import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { LayerContext, useOpenLayers } from '../hooks/useIsFront';
import DialogCard from './DialogCard';
import Overlay from './Overlay';
import ScanLayer from './scan/ScanLayer';
import { shieldLastTap } from './secondTap';
import { withdrawToast } from './toast';

// Numbered as they render, so that a dialog inside another is in front of it even when both open at once.
let lastLayer = 0;

/**
 * A card over the screen for as long as it is mounted. Without `onClose` it can't be dismissed.
 * A `keypad` and its `readout` stay in view while the children scroll. A `tall` card keeps one height whatever it holds.
 * With `rows` the children are list rows, which reach the card's edges.
 * On a phone its children are drawn at the screen's root, so provide a context of your own inside it.
 */
const Dialog = ({ title, onClose, wide = false, scroll = true, onScan, onTypedKey, passScans, ...card }) => {
  const [layer] = useState(() => ++lastLayer);
  const focused = useIsFocused();

  useLayoutEffect(() => {
    if (!focused) return undefined;
    withdrawToast();
    useOpenLayers.setState(({ layers }) => ({ layers: [...layers, layer] }));
    return () =>
      useOpenLayers.setState(({ layers }) => ({ layers: layers.filter((open) => open !== layer) }));
  }, [focused, layer]);

  // Another title, or a keypad that comes or goes, makes it another dialog under the thumb.
  const hasKeypad = Boolean(card.keypad);
  useLayoutEffect(() => {
    shieldLastTap();
    return shieldLastTap;
  }, [title, hasKeypad]);

  if (!focused) return null;
  return (
    <Overlay layer={layer} label={title} onClose={onClose}>
      <LayerContext value={layer}>
        <ScanLayer order={layer} onScan={onScan} onTypedKey={onTypedKey} passScans={passScans}>
          <DialogCard title={title} onClose={onClose} wide={wide} scroll={scroll} {...card} />
        </ScanLayer>
      </LayerContext>
    </Overlay>
  );
};

export default Dialog;
