// A button that shows only an icon; `label` is its name for a screen reader.
import { TARGET } from '../constants/layout';
import { themedStyles } from '../hooks/useTheme';
import Icon from './Icon';
import Touch from './Touch';

export default function IconButton({ icon, label, tone = 'blue', filled, disabled, onPress }) {
  const styles = useStyles();
  return (
    <Touch
      label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.round, filled && styles.filled, disabled && styles.disabled]}
    >
      <Icon name={icon} size={filled ? 28 : 24} tone={filled ? 'onButton' : tone} />
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  round: { width: TARGET, height: TARGET, borderRadius: TARGET / 2, alignItems: 'center', justifyContent: 'center' },
  filled: { backgroundColor: colors.button },
  disabled: { opacity: 0.3 },
}));
