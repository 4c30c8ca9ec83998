// The Settings tab.
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Section from '../../components/settings/Section';
import SettingRow from '../../components/settings/SettingRow';
import SettingsPage from '../../components/settings/SettingsPage';
import { LANGUAGE_NAMES } from '../../domain/languages';
import { currentPlan, trialDaysLeft } from '../../domain/plans';
import { useCanFetch, useKnown } from '../../hooks/useAnswer';
import { useNow } from '../../hooks/useNow';
import { storeFor } from '../../services/billing';
import { useAccount } from '../../stores/account';
import { usePreferences } from '../../stores/preferences';
import { paths } from '../../stores/paths';
import { restoreStandard, usePurchase } from '../../stores/purchase';
import { refreshAccount } from '../../stores/sync';
import Screen from '../frame/Screen';
import SyncStatus from '../frame/SyncStatus';
import AccountSection from './AccountSection';

function PlanSection({ account, groups }) {
  const { t } = useTranslation();
  const now = useNow();
  const restoring = usePurchase((state) => state.underWay === 'restore');
  const plan = currentPlan(account, now);
  // Standard would change nothing for someone who only helps in other people's groups.
  const onlyHelps = groups.length > 0 && groups.every(({ role }) => role !== 'owner');
  return (
    <Section title={t('settings.plan')} busy={restoring}>
      <SettingRow
        icon="ribbon-outline"
        label={t(`settings.plans.${plan}`, { count: trialDaysLeft(account, now) })}
        detail={t(`settings.planNotes.${onlyHelps ? 'admin' : plan}`)}
      />
      {plan !== 'standard' && !onlyHelps && (
        <SettingRow
          icon="lock-open-outline"
          label={t('limits.purchase')}
          detail={t('purchase.benefits.groups')}
          onPress={() => router.push('/purchase')}
        />
      )}
      <SettingRow
        icon="refresh-outline"
        label={t(storeFor(account)?.isTest ? 'purchase.restoreTest' : 'purchase.restore')}
        onPress={restoreStandard}
      />
    </Section>
  );
}

export default function AccountSettingsScreen() {
  const { t, i18n } = useTranslation();
  const account = useAccount((state) => state.account);
  const appearance = usePreferences((state) => state.appearance);
  const groups = useKnown(paths.groups) ?? [];
  const canFetch = useCanFetch();

  // Standard may have been bought on another device.
  useEffect(() => {
    if (canFetch) Promise.allSettled([refreshAccount()]);
  }, [canFetch]);

  if (!account) return null;
  return (
    <Screen tab title={t('tabs.settings')}>
      <SettingsPage>
        <SyncStatus />
        <PlanSection account={account} groups={groups} />
        <Section title={t('settings.general')}>
          <SettingRow
            icon="language-outline"
            label={t('signIn.language')}
            detail={LANGUAGE_NAMES[i18n.language]}
            onPress={() => router.push('/language')}
          />
          <SettingRow
            icon="contrast-outline"
            label={t('settings.appearance')}
            detail={t(`settings.appearances.${appearance}`)}
            onPress={() => router.push('/appearance')}
          />
        </Section>
        <AccountSection account={account} groups={groups} />
      </SettingsPage>
    </Screen>
  );
}
