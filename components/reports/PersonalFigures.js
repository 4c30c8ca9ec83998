// The card atop a Personal report: the rate, when they last came, and their latest sessions at a glance.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import Card from '../Card';
import Text from '../Text';
import MissedRun from './MissedRun';
import RecentSessions from './RecentSessions';

function Fact({ name, children }) {
  return (
    <View accessible>
      <Text size={13} tone="quiet">
        {name}
      </Text>
      <Text weight="semibold">{children}</Text>
    </View>
  );
}

export default function PersonalFigures({ attended, eligible, rate, missedInARow, lastSeenAt, sessions, formats }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.figures}>
        <View accessible style={styles.rate}>
          <Text size={44} weight="bold" tone={rate === null ? 'quiet' : 'blue'}>
            {formats.percent(rate)}
          </Text>
          <Text size={13} tone="quiet">
            {t('reports.rate.allTime')}
          </Text>
        </View>
        <View style={styles.facts}>
          {eligible > 0 && (
            <Fact name={t('reports.attended')}>{t('reports.personal.fraction', { attended, count: eligible })}</Fact>
          )}
          <Fact name={t('reports.personal.lastSeen')}>
            {lastSeenAt ? formats.day(lastSeenAt) : t('reports.personal.never')}
          </Fact>
          <MissedRun missedInARow={missedInARow} />
        </View>
      </View>
      {sessions.length > 0 && <RecentSessions sessions={sessions} formats={formats} />}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  figures: { flexDirection: 'row' },
  rate: { minWidth: '42%', justifyContent: 'center', paddingRight: 10 },
  facts: { flex: 1, gap: 6, paddingLeft: 14, borderLeftWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
}));
