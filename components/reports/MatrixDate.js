// A session at the head of its column. One that has not closed says so in place of its weekday.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Text from '../Text';
import Touch from '../Touch';

// `clockTime` tells it from another session on the same `date`.
export default function MatrixDate({ session: { title, startsAt, status }, date, clockTime, formats, onPress }) {
  const { t } = useTranslation();
  const closed = status === 'closed';
  const caption = closed ? formats.weekday(startsAt) : t(`reports.detail.${status}`);
  const day = Number(date.slice(-2));
  // What is seen comes first, for someone who taps by voice.
  const label = `${[caption, day, clockTime].filter(Boolean).join(' ')}, ${title}, ${formats.day(startsAt)}`;
  return (
    <View role="columnheader" style={styles.column}>
      <Touch label={label} onPress={onPress} style={styles.date}>
        <Text size={12} weight={closed ? 'regular' : 'semibold'} tone={status === 'open' ? 'green' : 'quiet'} center>
          {caption}
        </Text>
        <Text weight="semibold" tone={status === 'scheduled' ? 'quiet' : 'text'} center>
          {day}
        </Text>
        {clockTime ? (
          <Text size={11} tone="quiet" center>
            {clockTime}
          </Text>
        ) : null}
      </Touch>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  date: { flexGrow: 1, paddingVertical: 8 },
});
