// Lifts a dialog above its screen.
import { Portal } from 'react-native-paper';

export default function DialogLayer({ children }) {
  return <Portal>{children}</Portal>;
}
