// The top of a screen: a tab's large title, or with `onBack` an inner screen's bar.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLUMN, TARGET, WIDE_COLUMN } from '../constants/layout';
import { themedStyles } from '../hooks/useTheme';
import IconButton from './IconButton';
import Text from './Text';

export default function Header({ title, onBack, closes, actions, wide }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!onBack) {
    return (
      <View style={[styles.large, COLUMN]}>
        <Text heading size={32} weight="bold" style={styles.shrinks}>
          {title}
        </Text>
        {actions}
      </View>
    );
  }
  return (
    <View style={styles.edge}>
      <View style={[styles.bar, wide ? WIDE_COLUMN : COLUMN]}>
        <View style={styles.side}>
          <IconButton
            icon={closes ? 'close' : 'arrow-back'}
            tone="text"
            label={t(closes ? 'actions.close' : 'actions.back')}
            onPress={onBack}
          />
        </View>
        <Text heading size={18} weight="semibold" center numberOfLines={3} style={styles.shrinks}>
          {title}
        </Text>
        <View style={[styles.side, actions && styles.actions]}>{actions}</View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  large: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 72,
    paddingHorizontal: 20,
    paddingTop: 16,
    paddingBottom: 8,
  },
  edge: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 54, paddingHorizontal: 6, paddingVertical: 4 },
  side: { flexGrow: 1, flexBasis: 0, minWidth: TARGET, flexDirection: 'row' },
  actions: { minWidth: 2 * TARGET, justifyContent: 'flex-end' },
  shrinks: { flexShrink: 1 },
}));
