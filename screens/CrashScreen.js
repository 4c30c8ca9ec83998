// In place of a blank screen, should drawing one ever throw.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import { PALETTES } from '../constants/palette';

export default function CrashScreen({ retry }) {
  const { t } = useTranslation();
  return (
    <View style={styles.page}>
      <EmptyState icon="alert-circle-outline" title={t('errors.failed')}>
        <Button label={t('actions.retry')} onPress={retry} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: PALETTES.light.page },
});
