// What the app tells the phone about itself, and hears back.
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, AppState } from 'react-native';

// So that the system's own parts, such as pickers and the keyboard, match the app.
export function dressWindow({ appearance, background }) {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  setBackgroundColorAsync(background);
}

// Returns a function that stops the watch. A phone learns of a lost network from its next call.
export function watchDevice({ onWake }) {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && onWake());
  return () => subscription.remove();
}
