// Bordered radio cards. An option is { value, label, icon?, lang? }.
import { View } from 'react-native';
import { GUTTER } from '../../constants/layout';
import { themedStyles } from '../../hooks/useTheme';
import Icon from '../Icon';
import Text from '../Text';
import Touch from '../Touch';

export default function ChoiceCards({ label, hint, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.cards}>
      <Text size={14} tone="quiet" style={styles.hint}>
        {hint}
      </Text>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touch
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.card, chosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} size={24} />}
            <Text lang={option.lang} size={17} weight="semibold" style={styles.words}>
              {option.label}
            </Text>
            <Icon name={chosen ? 'radio-button-on' : 'radio-button-off'} size={26} tone={chosen ? 'blue' : 'quiet'} />
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cards: { gap: 12, marginHorizontal: GUTTER },
  hint: { marginTop: 10, marginHorizontal: 4 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 16,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.blue },
  words: { flex: 1 },
}));
