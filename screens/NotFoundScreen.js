// For an address that names nothing, or something since deleted.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from './frame/Screen';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('appName')}>
      <EmptyState icon="help-circle-outline" title={t('errors.not_found')}>
        <Button kind="quiet" label={t('groups.title')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
