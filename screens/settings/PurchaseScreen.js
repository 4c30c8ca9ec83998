// Purchase: what Standard unlocks, with Buy and Restore. It is dark in either theme.
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { COLUMN } from '../../constants/layout';
import { PALETTES } from '../../constants/palette';
import { SchemeContext } from '../../hooks/useTheme';
import { storeFor } from '../../services/billing';
import { useAccount } from '../../stores/account';
import { buyStandard, restoreStandard, usePurchase } from '../../stores/purchase';
import { goBack } from '../../utils/routes';
import Screen from '../frame/Screen';

const PARENT = '/settings';
const BENEFITS = {
  groups: 'people-outline',
  reports: 'bar-chart-outline',
  reminders: 'notifications-outline',
  admins: 'person-add-outline',
};

function Standing({ owned, store }) {
  const { t } = useTranslation();
  if (owned)
    return (
      <Banner
        icon="checkmark-circle"
        tone="green"
        title={t('purchase.owned')}
        body={t('settings.planNotes.standard')}
      />
    );
  if (!store)
    return <Banner icon="storefront-outline" title={t('purchase.noStore')} body={t('purchase.noStoreBody')} />;
  return (
    store.isTest && <Banner icon="flask-outline" title={t('purchase.testStore')} body={t('purchase.testStoreBody')} />
  );
}

function Actions({ owned, store }) {
  const { t } = useTranslation();
  const buying = usePurchase((state) => state.underWay === 'buy');
  if (owned) return <Button kind="buy" label={t('actions.done')} onPress={() => goBack(PARENT)} />;
  if (!store) return null;
  const [buy, restore] = store.isTest
    ? ['purchase.buyTest', 'purchase.restoreTest']
    : ['purchase.buy', 'purchase.restore'];
  return (
    <>
      <Button kind="buy" label={t(buy)} busy={buying} onPress={buyStandard} />
      <Button kind="link" shape="small" label={t(restore)} onPress={restoreStandard} />
    </>
  );
}

export default function PurchaseScreen() {
  const { t } = useTranslation();
  const account = useAccount((state) => state.account);
  const offer = { owned: account?.plan === 'standard', store: account && storeFor(account) };
  return (
    <SchemeContext value="dark">
      <StatusBar style="light" />
      <Screen
        title={t('purchase.title')}
        closes
        parent={PARENT}
        status={<Standing {...offer} />}
        footer={<Actions {...offer} />}
      >
        <ScrollView contentContainerStyle={styles.column}>
          <View style={styles.top}>
            <View style={styles.emblem}>
              <Icon name="ribbon-outline" size={40} tone="green" />
            </View>
            <Text heading aria-level={2} size={28} weight="bold" tone="green" center>
              {t('settings.plans.standard')}
            </Text>
            <Text size={15} tone="quiet" center>
              {t('purchase.terms')}
            </Text>
          </View>
          <View style={styles.benefits}>
            {Object.entries(BENEFITS).map(([benefit, icon]) => (
              <View key={benefit} style={styles.benefit}>
                <Icon name={icon} size={24} tone="green" />
                <Text style={styles.words}>{t(`purchase.benefits.${benefit}`)}</Text>
              </View>
            ))}
          </View>
        </ScrollView>
      </Screen>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  column: { ...COLUMN, maxWidth: 460, flexGrow: 1, justifyContent: 'center', gap: 22, padding: 16 },
  top: { alignItems: 'center', gap: 6 },
  emblem: {
    marginBottom: 4,
    padding: 16,
    borderRadius: 20,
    backgroundColor: PALETTES.dark.greenWash,
    boxShadow: `0 0 28px ${PALETTES.dark.greenFill}55`,
  },
  benefits: { gap: 14, maxWidth: '100%', alignSelf: 'center' },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flexShrink: 1 },
});
