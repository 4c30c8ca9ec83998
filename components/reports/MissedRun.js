// Says in red that someone is slipping away, if they are.
import { useTranslation } from 'react-i18next';
import { isSlipping } from '../../domain/reports/rate';
import Text from '../Text';

export default function MissedRun({ missedInARow }) {
  const { t } = useTranslation();
  if (!isSlipping({ missedInARow })) return null;
  return (
    <Text size={13} weight="medium" tone="red">
      {t('reports.rate.missed', { missed: missedInARow })}
    </Text>
  );
}
