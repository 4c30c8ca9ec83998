// Group Home: its four sub-tabs, and the main action of each.
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../components/Button';
import Pills from '../components/Pills';
import { COLUMN } from '../constants/layout';
import { useAnswer, useRoster } from '../hooks/useAnswer';
import { useFormats } from '../hooks/useFormats';
import { paths } from '../stores/paths';
import { routes } from '../utils/routes';
import PlanLimit from './frame/PlanLimit';
import { withGroup } from './frame/route-records';
import Screen from './frame/Screen';
import SyncStatus from './frame/SyncStatus';
import MembersTab from './members/MembersTab';
import ReportsTab from './reports/ReportsTab';
import SessionsTab from './sessions/SessionsTab';
import GroupSettingsTab from './settings/GroupSettingsTab';

const TABS = { sessions: SessionsTab, members: MembersTab, reports: ReportsTab, settings: GroupSettingsTab };

function AddButtons({ group, tab }) {
  const { t } = useTranslation();
  const open = (route) => () => router.push(route);
  if (tab === 'sessions') {
    return (
      <Button
        icon="add-circle-outline"
        label={t('sessions.new')}
        onPress={open(routes.session(group.id, 'new'))}
        style={styles.add}
      />
    );
  }
  return (
    <View style={styles.pair}>
      <Button
        kind="quiet"
        shape="small"
        label={t('paste.title')}
        onPress={open(routes.member(group.id, 'paste'))}
        style={[styles.add, styles.half]}
      />
      <Button
        icon="add"
        shape="small"
        label={t('members.add')}
        onPress={open(routes.member(group.id, 'new'))}
        style={[styles.add, styles.half]}
      />
    </View>
  );
}

export default withGroup(function GroupHomeScreen({ group }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const asked = useLocalSearchParams().tab;
  const tab = Object.keys(TABS).find((name) => name === asked) ?? 'sessions';
  const Tab = TABS[tab];
  const memberCount = useRoster(group)?.length ?? group.memberCount;
  // Its plan may have changed, or this admin been removed.
  useAnswer(paths.groups);

  const options = Object.keys(TABS).map((value) => ({
    value,
    label: t(`tabs.${value}`),
    count: value === 'members' && memberCount > 0 && formats.number(memberCount),
  }));
  const canAdd = !group.readOnly && (tab === 'sessions' || tab === 'members');

  return (
    <Screen title={group.name} footer={canAdd && <AddButtons group={group} tab={tab} />}>
      <Pills options={options} value={tab} onChange={(name) => router.setParams({ tab: name })} />
      <View style={COLUMN}>
        <SyncStatus />
        {group.readOnly && tab !== 'reports' && <PlanLimit limit="group" group={group} />}
      </View>
      <Tab group={group} />
    </Screen>
  );
});

const styles = StyleSheet.create({
  add: { borderRadius: 16 },
  pair: { flexDirection: 'row', gap: 8 },
  half: { flexGrow: 1, flexShrink: 1, minHeight: 52, paddingHorizontal: 8 },
});
