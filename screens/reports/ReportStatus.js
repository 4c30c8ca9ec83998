// Says why a report (from `useReport`) has no figures, or why those on show may be out of date.
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import NotLoaded from '../../components/NotLoaded';
import Note from '../../components/reports/Note';
import PlanLimit from '../frame/PlanLimit';

export default function ReportStatus({ group, report }) {
  const { t } = useTranslation();
  if (report.locked) return <PlanLimit limit="reports" group={group} />;
  if (!report.data) return <NotLoaded answer={report} />;
  if (report.behind) return <Note tone="text">{t('reports.behind')}</Note>;
  if (!report.failure) return null;
  return (
    <Banner icon="alert-circle-outline" tone="red" title={t('reports.stale')} body={report.failure}>
      <Button shape="small" label={t('actions.retry')} onPress={report.reload} />
    </Banner>
  );
}
