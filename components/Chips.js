// Small outlined choices that wrap. An option is { value, label, name? }.
import { View } from 'react-native';
import { TARGET } from '../constants/layout';
import { themedStyles } from '../hooks/useTheme';
import Text from './Text';
import Touch from './Touch';

export function Chip({ label, name, chosen, role = 'radio', onPress }) {
  const styles = useStyles();
  return (
    <Touch
      role={role}
      label={name}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.chip, chosen && styles.chosen]}
    >
      <Text size={14} weight={chosen ? 'semibold' : 'medium'} tone={chosen ? 'blue' : 'quiet'} center>
        {label}
      </Text>
    </Touch>
  );
}

export default function Chips({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.chips, style]}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          name={option.name}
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
  chosen: { borderColor: colors.blue, backgroundColor: colors.quietButton },
}));
