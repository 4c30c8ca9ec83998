// Stands in for an answer (from `useAnswer`) that has no data yet: loading, offline or failed.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from './Button';
import EmptyState from './EmptyState';
import Spinner from './Spinner';

export default function NotLoaded({ answer: { offline, failure, reload } }) {
  const { t } = useTranslation();
  if (!offline && !failure) {
    return (
      <View style={styles.middle}>
        <Spinner />
      </View>
    );
  }
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={offline ? t('sync.offline') : t('states.failed')}
      body={offline ? t('states.notCached') : failure}
    >
      <Button kind="quiet" label={t('actions.retry')} onPress={reload} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, minHeight: 120, alignItems: 'center', justifyContent: 'center' },
});
