// The Purchase screen's big green button.
import { themedStyles } from '../../hooks/useTheme';
import Spinner from '../Spinner';
import Text from '../Text';
import Touch from '../Touch';

export default function BuyButton({ label, busy, onPress }) {
  const styles = useStyles();
  return (
    <Touch label={label} aria-busy={busy} onPress={onPress} style={styles.button}>
      {busy && <Spinner size={20} tone="qrInk" />}
      <Text size={18} weight="bold" tone="qrInk" center style={styles.words}>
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
    gap: 10,
    padding: 17,
    borderRadius: 20,
    backgroundColor: colors.greenFill,
  },
  words: { flexShrink: 1 },
}));
