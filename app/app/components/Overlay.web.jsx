import { Modal } from 'react-native';
import { useOpenLayers } from '../hooks/useIsFront';

/** In a browser, Modal stacks freely, traps the focus and closes on Escape. */
const Overlay = ({ layer, label, onClose, children }) => {
  const covered = useOpenLayers(({ layers }) => layers.some((other) => other > layer));
  return (
    <Modal transparent aria-label={label} aria-hidden={covered} onRequestClose={onClose}>
      {children}
    </Modal>
  );
};

export default Overlay;
