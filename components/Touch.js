// Anything that can be tapped: it shows the press, and works from a keyboard.
import { TouchableRipple } from 'react-native-paper';

const PRESSED = 'rgba(128, 128, 128, 0.25)';

// Android's ripple, kept from replacing the background.
const OVER_THE_FILL = { color: PRESSED, foreground: true };

export default function Touch({ role = 'button', label, children, onPress, ...rest }) {
  // A browser presses only buttons with Space.
  function pressWithSpace(event) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  }

  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={label}
      rippleColor={PRESSED}
      underlayColor={PRESSED}
      background={OVER_THE_FILL}
      onPress={() => onPress()}
      onKeyDown={role === 'button' || rest.disabled ? undefined : pressWithSpace}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
