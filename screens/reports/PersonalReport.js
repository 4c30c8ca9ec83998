// Personal: one member's figures and history, under a `header` that shows whatever state the report is in.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Heading from '../../components/Heading';
import List from '../../components/List';
import HistoryRow from '../../components/reports/HistoryRow';
import NoSessions from '../../components/reports/NoSessions';
import PersonalFigures from '../../components/reports/PersonalFigures';
import Text from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';
import { useReport } from '../../hooks/useReport';
import { routes } from '../../utils/routes';
import CopyButton from './CopyButton';
import ReportStatus from './ReportStatus';
import { personalTable } from './tables';

export default function PersonalReport({ group, member, header, wide }) {
  const { t } = useTranslation();
  const formats = useFormats(group.timeZone);
  // A member who was just added has no `groupId` until the server has them.
  const unsent = !member.groupId;
  const report = useReport(group, 'personal', unsent ? null : `?memberId=${member.id}`);
  const sessions = report.data?.sessions ?? [];

  const top = (
    <>
      {header}
      {!unsent && <ReportStatus group={group} report={report} />}
      {(sessions.length > 0 || report.data?.lastSeenAt) && <PersonalFigures {...report.data} formats={formats} />}
      {sessions.length > 0 && (
        <View style={styles.history}>
          <View style={styles.titles}>
            <Heading style={styles.heading}>{t('reports.personal.history')}</Heading>
            <Text size={13} tone="quiet">
              {t('reports.personal.how')}
            </Text>
          </View>
          <CopyButton table={personalTable(member, report.data, group.timeZone)} />
        </View>
      )}
    </>
  );
  const renderRow = (session, edges) => (
    <HistoryRow
      session={session}
      formats={formats}
      onPress={() => router.push(routes.session(group.id, session.id))}
      {...edges}
    />
  );
  const empty = (report.data || unsent) && <NoSessions hint={t('reports.untilClosed')} />;

  return <List wide={wide} items={sessions} header={top} renderRow={renderRow} empty={empty} />;
}

const styles = StyleSheet.create({
  history: { flexDirection: 'row', alignItems: 'center', marginLeft: 20, marginRight: 4, marginVertical: 8 },
  titles: { flex: 1 },
  heading: { marginHorizontal: 0, marginTop: 0, marginBottom: 0 },
});
