// A member on the leaderboard: rank, name, bar, "11 of 12" and percentage.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import MemberName from '../MemberName';
import Row from '../Row';
import Text from '../Text';
import MissedRun from './MissedRun';

const DIGIT_WIDTH = 9.5;

// `outOf` is the length of the whole board, so that every rank gets the same room.
export default function RateRow({ row, outOf, formats, ...rest }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { rank, attended, eligible, rate } = row;
  return (
    <Row style={styles.row} {...rest}>
      <Text size={14} weight="semibold" tone="quiet" center style={{ minWidth: String(outOf).length * DIGIT_WIDTH }}>
        {rank}
      </Text>
      <View style={styles.middle}>
        <View style={styles.words}>
          <View style={styles.name}>
            <MemberName member={row} />
          </View>
          <MissedRun missedInARow={row.missedInARow} />
          <Text size={13} tone="quiet" style={styles.fraction}>
            {rank ? t('reports.rate.fraction', { attended, eligible }) : t('reports.rate.noneYet')}
          </Text>
        </View>
        {rank ? (
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${rate * 100}%` }]} />
          </View>
        ) : null}
      </View>
      <Text weight={rank ? 'bold' : 'regular'} tone={rank ? 'text' : 'quiet'} style={styles.percent}>
        {formats.percent(rate)}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingLeft: 12, paddingRight: 14 },
  middle: { flex: 1, gap: 5 },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  name: { maxWidth: '100%' },
  fraction: { marginLeft: 'auto' },
  track: { height: 5, marginBottom: 3, borderRadius: 3, backgroundColor: colors.track },
  bar: { height: 5, borderRadius: 3, backgroundColor: colors.blue },
  percent: { minWidth: 46, textAlign: 'right' },
}));
