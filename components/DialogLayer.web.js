// Lifts a dialog above its screen. Unlike Paper's portal, this holds the keyboard's focus and closes on Escape.
import { Modal } from 'react-native';

export default function DialogLayer({ title, onDismiss, children }) {
  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
