// A report with nothing to count yet.
import { useTranslation } from 'react-i18next';
import EmptyState from '../EmptyState';

export default function NoSessions({ hint }) {
  return <EmptyState icon="stats-chart-outline" title={useTranslation().t('sessions.empty')} body={hint} />;
}
