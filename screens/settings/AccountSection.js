// The foot of the Settings tab: privacy, signing out and deleting the account.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Section from '../../components/settings/Section';
import SettingRow from '../../components/settings/SettingRow';
import { useSaving } from '../../hooks/useSaving';
import { deleteAccount } from '../../stores/access';
import { confirm } from '../../stores/notices';
import { useQueue } from '../../stores/queue';
import { signOut } from '../../stores/sign-in';

export default function AccountSection({ account: { email }, groups }) {
  const { t } = useTranslation();
  const { saving, save } = useSaving();

  async function askToSignOut() {
    const count = useQueue.getState().edits.length;
    const question = { title: t('settings.unsynced', { count }), body: t('settings.unsyncedBody') };
    if (count === 0 || (await confirm({ ...question, label: t('settings.signOutAnyway'), danger: true })))
      save(signOut);
  }

  async function askToDelete() {
    const owned = groups.filter(({ role }) => role === 'owner').map(({ name }) => `• ${name}`);
    const question = {
      title: t('settings.deleteTitle', { email }),
      body: [t('settings.deleteBody'), ...owned].join('\n'),
    };
    if (await confirm({ ...question, label: t('actions.delete'), danger: true })) save(deleteAccount);
  }

  return (
    <Section title={t('settings.account')} busy={saving}>
      <SettingRow icon="shield-checkmark-outline" label={t('signIn.privacy')} onPress={() => router.push('/privacy')} />
      <SettingRow icon="log-out-outline" label={t('settings.signOut')} detail={email} onPress={askToSignOut} />
      <SettingRow danger icon="trash-outline" label={t('settings.deleteAccount')} onPress={askToDelete} />
    </Section>
  );
}
