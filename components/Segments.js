// A few choices on one track. An option is { value, label }.
import { View } from 'react-native';
import { GUTTER, SOFT_SHADOW, TARGET } from '../constants/layout';
import { themedStyles } from '../hooks/useTheme';
import Text from './Text';
import Touch from './Touch';

export default function Segments({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => (
        <Touch
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.thumb]}
        >
          <Text size={15} weight="semibold" tone={option.value === value ? 'text' : 'quiet'} center>
            {option.label}
          </Text>
        </Touch>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    marginHorizontal: GUTTER,
    marginVertical: 6,
    padding: 4,
    borderRadius: 12,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: 10,
  },
  thumb: { backgroundColor: colors.card, ...SOFT_SHADOW },
}));
