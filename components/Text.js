// Text in the app's typeface. `tone` names a colour of the palette.
import { useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { typeface } from '../constants/typefaces';
import { ScriptContext, useColors } from '../hooks/useTheme';

export default function Text({ size = 16, weight = 'regular', tone = 'text', center, heading, style, ...rest }) {
  const look = {
    ...typeface(weight, useContext(ScriptContext)),
    color: useColors()[tone],
    fontSize: size,
    lineHeight: Math.round(size * (size > 22 ? 1.2 : 1.35)),
    textAlign: center ? 'center' : undefined,
  };
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      maxFontSizeMultiplier={size > 22 ? 1.3 : 2}
      style={[look, style]}
      {...rest}
    />
  );
}
