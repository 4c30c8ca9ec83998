// The browser's own date or time picker. Its input lies unseen over our wording, which follows the app's
// language as the browser's does not, and shows itself to someone who uses the keyboard.
import { useState } from 'react';
import { View } from 'react-native';
import { useColors } from '../hooks/useTheme';
import ValueBox from './ValueBox';

export default function WhenPicker({ mode, value, onChange, ...box }) {
  const colors = useColors();
  const [typing, setTyping] = useState(false);
  return (
    <View>
      <ValueBox {...box} />
      <input
        type={mode}
        aria-label={box.label}
        value={value}
        max={mode === 'date' ? '2199-12-31' : undefined}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => event.target.showPicker?.()}
        onKeyUp={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        style={{ ...COVER, opacity: typing ? 1 : 0, color: colors.text, background: colors.input }}
      />
    </View>
  );
}

const COVER = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: '0 16px',
  border: 0,
  borderRadius: 12,
  font: '16px system-ui, sans-serif',
  cursor: 'pointer',
};
