// A button. While the promise from `onPress` is pending it takes no second press, and soon shows a spinner.
import { useState } from 'react';
import { TARGET } from '../constants/layout';
import { themedStyles } from '../hooks/useTheme';
import Icon from './Icon';
import Spinner from './Spinner';
import Text from './Text';
import Touch from './Touch';

const TONES = { filled: 'onButton', quiet: 'blue', link: 'blue', danger: 'red', buy: 'qrInk' };
const TEXT_SIZES = { regular: 17, small: 15, stacked: 13 };

// `kind` is filled, quiet, link, danger or buy. `shape` is regular, small, or stacked with the icon above the label.
export default function Button({
  label,
  name,
  icon,
  kind = 'filled',
  shape = 'regular',
  busy,
  disabled,
  onPress,
  style,
}) {
  const styles = useStyles();
  const [pending, setPending] = useState(false);
  const tone = TONES[kind];
  const glyph = icon && <Icon name={icon} size={shape === 'small' ? 18 : 21} tone={tone} />;

  async function press() {
    const outcome = pending || busy ? undefined : onPress();
    if (!outcome?.then) return;
    setPending(true);
    await outcome.finally(() => setPending(false));
  }

  return (
    <Touch
      label={name ?? label}
      aria-busy={pending || busy}
      disabled={disabled}
      onPress={press}
      style={[styles.button, styles[kind], styles[shape], disabled && styles.disabled, style]}
    >
      {pending || busy ? <Spinner size={19} tone={tone} meanwhile={glyph} /> : glyph}
      <Text size={TEXT_SIZES[shape]} weight="semibold" tone={tone} center style={styles.words}>
        {label}
      </Text>
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: 12,
    paddingVertical: 6,
  },
  filled: { backgroundColor: colors.button },
  quiet: { backgroundColor: colors.quietButton, borderWidth: 1, borderColor: colors.quietEdge },
  danger: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
  buy: { paddingVertical: 18, borderRadius: 20, backgroundColor: colors.greenFill },
  regular: { minHeight: 52, paddingHorizontal: 16 },
  small: { minHeight: TARGET, minWidth: TARGET, paddingHorizontal: 12, gap: 6 },
  stacked: { flexDirection: 'column', minHeight: 58, paddingHorizontal: 4, gap: 3 },
  disabled: { opacity: 0.45 },
  words: { flexShrink: 1 },
}));
