// Attendance Rate: the leaderboard, with its period and its filter.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chips, { Chip } from '../../components/Chips';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import NoSessions from '../../components/reports/NoSessions';
import Note from '../../components/reports/Note';
import RateRow from '../../components/reports/RateRow';
import { GUTTER } from '../../constants/layout';
import { isSlipping, periodStart, SLIPPING_AFTER } from '../../domain/reports/rate';
import { useFormats } from '../../hooks/useFormats';
import { useReport } from '../../hooks/useReport';
import { now } from '../../services/clock';
import { routes } from '../../utils/routes';
import CopyButton from './CopyButton';
import ReportStatus from './ReportStatus';
import { rateTable } from './tables';

const PERIODS = [undefined, 12, 3];

export default function RateReport({ group, choice: { months, slipping = false } = {}, onChoose }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const report = useReport(group, 'rate', months && `?from=${periodStart(months, now(), group.timeZone)}`);
  const everyone = report.data?.rows.some(({ eligible }) => eligible > 0) ? report.data.rows : [];
  const rows = slipping ? everyone.filter(isSlipping) : everyone;

  const header = (
    <>
      <View style={styles.filters}>
        <Chips
          fill
          label={t('reports.rate.period')}
          options={PERIODS.map((value) => ({
            value,
            label: t(value ? 'reports.rate.months' : 'reports.rate.allTime', { months: value }),
          }))}
          value={months}
          onChange={(chosen) => onChoose({ months: chosen, slipping })}
          style={styles.periods}
        />
        <Chip
          fill
          role="checkbox"
          label={t('reports.rate.slipping', { least: SLIPPING_AFTER })}
          chosen={slipping}
          onPress={() => onChoose({ months, slipping: !slipping })}
        />
      </View>
      <ReportStatus group={group} report={report} />
      {rows.length > 0 && <Note action={<CopyButton table={rateTable(rows)} />}>{t('reports.rate.how')}</Note>}
    </>
  );

  function whyEmpty() {
    if (everyone.length > 0) {
      return <EmptyState icon="happy-outline" title={t('reports.rate.nobodySlipping', { least: SLIPPING_AFTER })} />;
    }
    return <NoSessions hint={t(months ? 'reports.rate.emptyPeriod' : 'reports.untilClosed')} />;
  }

  const renderRow = (row, edges) => (
    <RateRow
      row={row}
      formats={formats}
      outOf={everyone.length}
      onPress={() => router.push(routes.member(group.id, row.memberId))}
      {...edges}
    />
  );

  return (
    <List
      wide
      items={rows}
      keyExtractor={({ memberId }) => memberId}
      header={header}
      renderRow={renderRow}
      empty={report.data && whyEmpty()}
    />
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: 440,
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
  },
  periods: { flexGrow: 3, flexShrink: 1, gap: 4 },
});
