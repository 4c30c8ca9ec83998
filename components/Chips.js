// Small outlined choices that wrap. An option is { value, label, name? }.
import { View } from 'react-native';
import { TARGET } from '../constants/layout';
import { themedStyles } from '../hooks/useTheme';
import Text from './Text';
import Touch from './Touch';

export function Chip({ label, name, chosen, role = 'radio', fill, onPress }) {
  const styles = useStyles();
  return (
    <Touch
      role={role}
      label={name}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.chip, fill && styles.filling, chosen && styles.chosen]}
    >
      <Text size={14} weight={chosen ? 'semibold' : 'medium'} tone={chosen ? 'blue' : 'quiet'} center>
        {label}
      </Text>
    </Touch>
  );
}

// With `fill` they share the width, and so fit more to a line.
export default function Chips({ label, options, value, fill, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.chips, style]}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          name={option.name}
          fill={fill}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    minHeight: TARGET,
    minWidth: TARGET,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  filling: { flexGrow: 1, maxWidth: '55%', paddingHorizontal: 5 },
  chosen: { borderColor: colors.blue, backgroundColor: colors.quietButton },
}));
