// Monthly Trend: the chart of twelve months, and the figures of the one that was tapped.
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import MonthFigures from '../../components/reports/MonthFigures';
import MonthStepper from '../../components/reports/MonthStepper';
import NoSessions from '../../components/reports/NoSessions';
import Note from '../../components/reports/Note';
import TrendChart from '../../components/reports/TrendChart';
import TrendLegend from '../../components/reports/TrendLegend';
import Text from '../../components/Text';
import { WIDE_COLUMN } from '../../constants/layout';
import { useFormats } from '../../hooks/useFormats';
import { useReport } from '../../hooks/useReport';
import CopyButton from './CopyButton';
import ReportStatus from './ReportStatus';
import { trendTable } from './tables';

function Trend({ months, choice, onChoose }) {
  const { t } = useTranslation();
  const monthAndYear = useFormats().ofCalendar({ year: 'numeric', month: 'short' });
  const latestMet = months.filter(({ sessionCount }) => sessionCount > 0).at(-1);
  if (!latestMet) return <NoSessions hint={t('reports.trend.empty')} />;
  const chosen = months.find(({ month }) => month === choice) ?? latestMet;
  const names = months.map(({ month }) => month);

  return (
    <>
      <Card flush>
        <View style={styles.top}>
          <View style={styles.titles}>
            <Text heading aria-level={2} size={17} weight="semibold">
              {t('reports.trend.title')}
            </Text>
            <Text size={13} tone="quiet">
              {monthAndYear(names[0])} – {monthAndYear(names.at(-1))}
            </Text>
          </View>
          <CopyButton table={trendTable(months)} />
        </View>
        <TrendChart months={months} chosen={chosen.month} onChoose={onChoose} />
        <TrendLegend />
      </Card>
      <Card flush style={styles.figures}>
        <MonthStepper month={chosen.month} among={names} onChange={onChoose} />
        <MonthFigures {...chosen} />
      </Card>
      <Note>{t('reports.trend.how')}</Note>
    </>
  );
}

export default function TrendReport({ group, ...choosing }) {
  const report = useReport(group, 'trend');
  return (
    <ScrollView contentContainerStyle={[styles.report, WIDE_COLUMN]}>
      <ReportStatus group={group} report={report} />
      {report.data && <Trend months={report.data.months} {...choosing} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  report: { flexGrow: 1, paddingBottom: 12 },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 4,
    paddingTop: 14,
    paddingBottom: 8,
  },
  titles: { flex: 1 },
  figures: { padding: 4 },
});
