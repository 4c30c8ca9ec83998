// The chart's columns as buttons, each with its month beneath and its figures as text for a screen reader.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { useColors } from '../../hooks/useTheme';
import Text from '../Text';
import Touch from '../Touch';
import { LABEL, PLOT_HEIGHT, PLOT_TOP } from './plot';

const ROOM_FOR_A_WORD = 36;
const FAINT = '1f';

export default function ChartMonths({ months, slot, chosen, onChoose }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const wash = { backgroundColor: useColors().blue + FAINT };

  // On a phone "Oct" becomes "O", and "10月" becomes "10".
  function shortName(month) {
    const name = formats.shortMonth(month);
    return slot >= ROOM_FOR_A_WORD ? name : name.match(/\d+|./)[0];
  }

  const inWords = ({ month, total, averageRate, sessionCount }) =>
    t('reports.trend.figures', {
      month: formats.calendarMonth(month),
      total: formats.number(total),
      rate: formats.percent(averageRate),
      sessions: sessionCount,
    });

  // A December at the start leaves no room for its year beside January's.
  const startsYear = (month, index) => month.endsWith('-01') || (index === 0 && !month.endsWith('-12'));

  return (
    <View style={styles.months}>
      {months.map((entry) => {
        const isChosen = entry.month === chosen;
        return (
          <Touch
            key={entry.month}
            label={inWords(entry)}
            aria-current={isChosen}
            onPress={() => onChoose(entry.month)}
            style={styles.month}
          >
            <View style={[styles.column, isChosen && wash]} />
            <Text {...LABEL} weight={isChosen ? 'bold' : 'regular'} tone={isChosen ? 'blue' : 'quiet'} center>
              {shortName(entry.month)}
            </Text>
          </Touch>
        );
      })}
      {months.map(
        ({ month }, index) =>
          startsYear(month, index) && (
            <Text
              key={month}
              aria-hidden
              {...LABEL}
              tone="quiet"
              center
              style={[styles.year, { left: (index + 0.5) * slot }]}
            >
              {month.slice(0, 4)}
            </Text>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  months: { flex: 1, flexDirection: 'row', zIndex: 1 },
  month: { flex: 1, gap: 4, borderRadius: 4 },
  column: { height: PLOT_HEIGHT, marginTop: PLOT_TOP },
  year: { position: 'absolute', bottom: 4, width: 48, marginLeft: -24, pointerEvents: 'none' },
});
