// A spinner that shows only when a call turns out to be slow.
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { DELAYS } from '../constants/delays';
import { useAfter } from '../hooks/useAfter';
import { useColors } from '../hooks/useTheme';

export default function Spinner({ size = 32, tone = 'blue', meanwhile = null }) {
  const { t } = useTranslation();
  const colors = useColors();
  const slow = useAfter(DELAYS.beforeSpinner);
  return slow ? <ActivityIndicator size={size} color={colors[tone]} aria-label={t('states.loading')} /> : meanwhile;
}
