// Session Detail: a month's matrix of members and sessions.
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import Matrix from '../../components/reports/Matrix';
import MonthDialog from '../../components/reports/MonthDialog';
import MonthStepper from '../../components/reports/MonthStepper';
import NoSessions from '../../components/reports/NoSessions';
import Note from '../../components/reports/Note';
import { WIDE_COLUMN } from '../../constants/layout';
import { monthsWithSessions, openingMonth } from '../../domain/reports/detail';
import { monthIn } from '../../domain/time';
import { useKnown } from '../../hooks/useAnswer';
import { useReport } from '../../hooks/useReport';
import { now } from '../../services/clock';
import { paths } from '../../stores/paths';
import { routes } from '../../utils/routes';
import CopyButton from './CopyButton';
import ReportStatus from './ReportStatus';
import { detailTable } from './tables';

export default function DetailReport({ group, choice, onChoose }) {
  const { t } = useTranslation();
  const { timeZone } = group;
  const [picking, setPicking] = useState(false);
  const sessions = useKnown(paths.sessions(group.id));
  const months = useMemo(() => monthsWithSessions(sessions ?? [], timeZone), [sessions, timeZone]);
  const thisMonth = monthIn(now(), timeZone);
  const month = choice ?? openingMonth(months, thisMonth);
  const offered = [...new Set([...months, thisMonth, month])].sort();
  const report = useReport(group, 'detail', `?month=${month}`);
  const filled = report.data?.sessions.length > 0;

  function pick(picked) {
    setPicking(false);
    onChoose(picked);
  }

  const status = <ReportStatus group={group} report={report} />;
  const empty =
    months.length > 0 ? (
      <EmptyState
        icon="calendar-outline"
        title={t('reports.detail.emptyMonth')}
        body={t('reports.detail.emptyMonthHint')}
      />
    ) : (
      <NoSessions hint={t('reports.untilCreated')} />
    );

  return (
    <View style={[styles.report, WIDE_COLUMN]}>
      {!report.locked && (
        <View style={styles.tools}>
          <MonthStepper month={month} among={offered} onChange={onChoose} onPressMonth={() => setPicking(true)} />
          {filled && <CopyButton table={detailTable(report.data, timeZone)} />}
        </View>
      )}
      {filled ? (
        <>
          {status}
          <Matrix
            key={month}
            {...report.data}
            timeZone={timeZone}
            onPressSession={({ id }) => router.push(routes.session(group.id, id))}
          />
          <Note>{t('reports.detail.how')}</Note>
        </>
      ) : (
        <ScrollView contentContainerStyle={styles.unfilled}>
          {status}
          {report.data && empty}
        </ScrollView>
      )}
      {picking && <MonthDialog month={month} among={offered} onChange={pick} onDismiss={() => setPicking(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  report: { flex: 1 },
  tools: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: 4 },
  unfilled: { flexGrow: 1 },
});
