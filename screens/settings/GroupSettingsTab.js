// Group Settings: its details, reminders, admins, and leaving or deleting it.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Section from '../../components/settings/Section';
import SettingRow from '../../components/settings/SettingRow';
import SettingsPage from '../../components/settings/SettingsPage';
import Toggle from '../../components/Toggle';
import { useFormats } from '../../hooks/useFormats';
import { useSaving } from '../../hooks/useSaving';
import { deleteGroup, leaveGroup } from '../../stores/access';
import { changeGroup } from '../../stores/groups';
import { confirm, showToast } from '../../stores/notices';
import { routes } from '../../utils/routes';
import { zoneCity } from '../../utils/zone-search';
import AdminsSection from './AdminsSection';
import RemindersSection from './RemindersSection';

const ENDINGS = {
  owner: { words: 'groupSettings.delete', icon: 'trash-outline', end: deleteGroup },
  admin: { words: 'groupSettings.leave', icon: 'exit-outline', end: leaveGroup },
};

function DetailsSection({ group }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { saving, save } = useSaving();
  const day = group.meetingDay === null ? t('groups.noFixedDay') : formats.weekdayName(group.meetingDay, 'long');
  return (
    <Section title={t('groupSettings.group')} busy={saving}>
      <SettingRow
        icon="create-outline"
        label={t('groups.edit')}
        detail={`${day} · ${formats.clockTime(group.defaultStart)} · ${zoneCity(group.timeZone)}`}
        onPress={() => router.push(routes.editGroup(group.id))}
      />
      <Toggle
        label={t('groupSettings.sharedWifi')}
        hint={t('groupSettings.sharedWifiHint')}
        value={group.sharedWifi}
        disabled={group.readOnly}
        onChange={(sharedWifi) => save(() => changeGroup(group.id, { sharedWifi }))}
      />
    </Section>
  );
}

function EndingSection({ group: { id, name, role } }) {
  const { t } = useTranslation();
  const { saving, save } = useSaving();
  const { words, icon, end } = ENDINGS[role];

  async function askToEnd() {
    const question = { title: t(`${words}.title`, { name }), body: t(`${words}.body`), label: t(`${words}.confirm`) };
    if (!(await confirm({ ...question, danger: true }))) return;
    await save(async () => {
      await end(id);
      router.dismissTo('/');
      showToast(t(`${words}.done`, { name }));
    });
  }

  return (
    <Section>
      <SettingRow danger busy={saving} icon={icon} label={t(`${words}.label`)} onPress={askToEnd} />
    </Section>
  );
}

export default function GroupSettingsTab({ group }) {
  return (
    <SettingsPage>
      <DetailsSection group={group} />
      <RemindersSection group={group} />
      <AdminsSection group={group} />
      <EndingSection group={group} />
    </SettingsPage>
  );
}
