// The box that text is typed into.
import { useContext } from 'react';
import { TextInput } from 'react-native-paper';
import { typeface } from '../constants/typefaces';
import { ScriptContext, themedStyles } from '../hooks/useTheme';

export default function TextBox({ label, invalid, lines, inputRef, onChange, onEnter, style, ...rest }) {
  const styles = useStyles();
  return (
    <TextInput
      ref={inputRef}
      mode="outlined"
      accessibilityLabel={label}
      aria-invalid={invalid}
      error={invalid}
      multiline={Boolean(lines)}
      onChangeText={onChange}
      onSubmitEditing={onEnter && (() => onEnter())}
      style={[styles.box, lines ? { height: 24 * lines + 28 } : styles.oneLine, style]}
      contentStyle={[typeface('regular', useContext(ScriptContext)), lines && styles.manyLines]}
      outlineStyle={styles.outline}
      {...rest}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  box: { fontSize: 16, backgroundColor: colors.input },
  oneLine: { height: 52 },
  manyLines: { paddingTop: 14, paddingBottom: 14 },
  outline: { borderRadius: 12 },
}));
