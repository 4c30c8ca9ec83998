// The Groups tab.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Banner from '../components/Banner';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import GroupCard from '../components/GroupCard';
import IconButton from '../components/IconButton';
import List from '../components/List';
import NotLoaded from '../components/NotLoaded';
import { currentPlan, TRIAL_WARNING_DAYS, trialDaysLeft } from '../domain/plans';
import { byStart, isTryOut, sessionStatus } from '../domain/sessions';
import { useAnswer, useRoster } from '../hooks/useAnswer';
import { useNow } from '../hooks/useNow';
import { useSessions } from '../hooks/useSessions';
import { useAccount } from '../stores/account';
import { paths } from '../stores/paths';
import { routes } from '../utils/routes';
import Screen from './frame/Screen';
import SyncStatus from './frame/SyncStatus';

const addGroup = () => router.push('/group/new');

function ListedGroup({ group, now }) {
  const sessions = useSessions(group.id).data ?? [group.nextSession].filter(Boolean);
  const memberCount = useRoster(group)?.length ?? group.memberCount;
  const thatAre = (status) => sessions.filter((session) => sessionStatus(session, now) === status).sort(byStart);
  const opened = group.readOnly ? [] : thatAre('open');
  // The morning's session is still open when people start arriving for the next.
  const open = opened.findLast((session) => !isTryOut(session, now)) ?? opened[0];
  return (
    <GroupCard
      group={{ ...group, memberCount }}
      next={opened.find((session) => isTryOut(session, now)) ?? thatAre('scheduled')[0]}
      open={open}
      onOpen={() => router.push(routes.group(group.id))}
      onShowQr={() => router.push(routes.session(group.id, open.id))}
    />
  );
}

function TrialWarning({ now }) {
  const { t } = useTranslation();
  const account = useAccount((state) => state.account);
  if (!account || currentPlan(account, now) !== 'trial') return null;
  const count = trialDaysLeft(account, now);
  if (count > TRIAL_WARNING_DAYS) return null;
  return (
    <Banner icon="hourglass-outline" title={t('limits.trialEnds', { count })} body={t('limits.willLock')}>
      <Button shape="small" label={t('limits.purchase')} onPress={() => router.push('/purchase')} />
    </Banner>
  );
}

export default function GroupsScreen() {
  const { t } = useTranslation();
  const groups = useAnswer(paths.groups, { followEdits: true });
  const now = useNow();

  const header = (
    <>
      <SyncStatus />
      {groups.data?.some(({ role }) => role === 'owner') && <TrialWarning now={now} />}
    </>
  );
  const empty = (
    <EmptyState icon="people-outline" title={t('groups.empty')} body={t('groups.emptyHint')}>
      <Button label={t('groups.create')} onPress={addGroup} />
    </EmptyState>
  );

  return (
    <Screen
      tab
      title={t('groups.title')}
      actions={<IconButton filled icon="add" label={t('groups.new')} onPress={addGroup} />}
    >
      {groups.data ? (
        <List
          items={groups.data}
          header={header}
          empty={empty}
          renderRow={(group) => <ListedGroup group={group} now={now} />}
        />
      ) : (
        <NotLoaded answer={groups} />
      )}
    </Screen>
  );
}
