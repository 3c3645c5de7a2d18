import { Modal } from 'react-native';

/** In a browser, Modal stacks freely, traps the focus and closes on Escape. */
const Overlay = ({ label, onClose, children }) => (
  <Modal transparent aria-label={label} onRequestClose={onClose}>
    {children}
  </Modal>
);

export default Overlay;
