// The search box over a list.
import { useContext, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { GUTTER } from '../constants/layout';
import { typeface } from '../constants/typefaces';
import { ScriptContext, themedStyles, useColors } from '../hooks/useTheme';
import { typeOver } from '../utils/typing';
import Icon from './Icon';
import IconButton from './IconButton';

// Its `ref` has `typeOver()`, which readies it for the next search.
export default function SearchBox({ ref, label, value, onChange, style, ...rest }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const input = useRef(null);
  useImperativeHandle(ref, () => ({ typeOver: () => value && typeOver(input.current, value) }));

  function clear() {
    onChange('');
    input.current.focus();
  }

  return (
    <View style={[styles.box, style]}>
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColors().quiet}
        value={value}
        onChangeText={onChange}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.typed, typeface('regular', useContext(ScriptContext))]}
        {...rest}
      />
      <View style={styles.lens}>
        <Icon name="search-outline" size={20} tone="quiet" />
      </View>
      <View style={styles.clear}>
        {value ? <IconButton icon="close-circle" tone="quiet" label={t('actions.clear')} onPress={clear} /> : null}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { justifyContent: 'center', marginHorizontal: GUTTER, marginVertical: 6 },
  typed: {
    minHeight: 48,
    paddingLeft: 42,
    paddingRight: 42,
    borderRadius: 12,
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.track,
  },
  lens: { position: 'absolute', left: 13, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 2 },
}));
