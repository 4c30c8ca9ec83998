// A month between two arrows, which stop at the first and last of `among`.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TARGET } from '../../constants/layout';
import { shiftMonth } from '../../domain/time';
import { useFormats } from '../../hooks/useFormats';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';
import Touch from '../Touch';

export default function MonthStepper({ month, among, onChange, onPressMonth }) {
  const { t } = useTranslation();
  const name = useFormats().calendarMonth(month);
  const title = (
    <Text weight="semibold" center aria-live="polite" style={styles.shrink}>
      {name}
    </Text>
  );
  return (
    <View style={[styles.stepper, styles.shrink]}>
      <IconButton
        icon="chevron-back"
        label={t('reports.previousMonth')}
        disabled={month <= among[0]}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      {onPressMonth ? (
        <Touch
          label={`${name}, ${t('reports.detail.pickMonth')}`}
          onPress={onPressMonth}
          style={[styles.month, styles.shrink]}
        >
          {title}
          <Icon name="caret-down" size={11} tone="quiet" />
        </Touch>
      ) : (
        title
      )}
      <IconButton
        icon="chevron-forward"
        label={t('reports.nextMonth')}
        disabled={month >= among.at(-1)}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  month: { flexDirection: 'row', alignItems: 'center', gap: 3, minHeight: TARGET, borderRadius: 8 },
  shrink: { flexShrink: 1 },
});
