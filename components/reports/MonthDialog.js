// Picks one of the months in `among`, listed by year with the latest on top.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import Chips from '../Chips';
import Dialog from '../Dialog';
import Text from '../Text';

export default function MonthDialog({ month, among, onChange, onDismiss }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [yearName, monthName] = [{ year: 'numeric' }, { month: 'short' }].map(formats.ofCalendar);
  const years = [...new Set(among.map(yearName))].reverse();
  const optionsIn = (year) =>
    among
      .filter((value) => yearName(value) === year)
      .map((value) => ({ value, label: monthName(value), name: formats.calendarMonth(value) }));

  return (
    <Dialog title={t('reports.detail.pickMonth')} onDismiss={onDismiss}>
      {years.map((year) => (
        <View key={year} style={styles.year}>
          <Text size={15} weight="semibold">
            {year}
          </Text>
          <Chips label={year} options={optionsIn(year)} value={month} onChange={onChange} />
        </View>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  year: { gap: 6, marginBottom: 6 },
});
