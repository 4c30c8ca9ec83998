// Mark manually: the roster as checkboxes, with a search box that also adds a walk-in.
import { useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import CheckRow from '../../components/CheckRow';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import NotLoaded from '../../components/NotLoaded';
import SearchBox from '../../components/SearchBox';
import Text from '../../components/Text';
import { COLUMN, GUTTER } from '../../constants/layout';
import { attendanceId } from '../../domain/attendance';
import { fieldMessage, fields } from '../../domain/fields';
import { nameKey } from '../../domain/names';
import { allowsMemberCount } from '../../domain/plans';
import { useAnswer, useUnsyncedIds } from '../../hooks/useAnswer';
import { useFormats } from '../../hooks/useFormats';
import { useLiveList } from '../../hooks/useLiveList';
import { useMemberSearch } from '../../hooks/useMemberSearch';
import { useSteadyOrder } from '../../hooks/useSteadyOrder';
import { markAttendance } from '../../stores/attendance';
import { addMembers } from '../../stores/members';
import { attempt, showToast } from '../../stores/notices';
import { paths } from '../../stores/paths';
import { goBack, routes } from '../../utils/routes';
import PlanLimit from '../frame/PlanLimit';
import { withSession } from '../frame/route-records';
import Screen from '../frame/Screen';
import SyncStatus from '../frame/SyncStatus';

function WalkIn({ group, session, memberCount, search }) {
  const { t } = useTranslation();
  const { data: name, error } = fields.memberName.safeParse(search.value);

  async function add() {
    search.onChange('');
    const [visitor] = await addMembers(group.id, [{ name, isNewVisitor: true }]);
    await markAttendance(session, visitor, true);
    showToast(t('mark.added', { name }));
  }

  if (!allowsMemberCount(group.plan, memberCount + 1)) return <PlanLimit limit="newMember" group={group} />;
  if (!error)
    return (
      <Button
        kind="quiet"
        icon="person-add-outline"
        label={t('mark.addWalkIn', { name })}
        onPress={() => attempt(add)}
        style={styles.walkIn}
      />
    );
  return (
    <Text role="alert" size={14} tone="red" center style={styles.walkIn}>
      {t(...fieldMessage(error.issues[0].message))}
    </Text>
  );
}

export default withSession(function MarkManuallyScreen({ group, session }) {
  const { t } = useTranslation();
  const formats = useFormats(group.timeZone);
  const members = useAnswer(paths.members(group.id));
  const live = useLiveList(session);
  const unsynced = useUnsyncedIds();
  const parent = routes.session(group.id, session.id);

  const present = useMemo(() => new Set(live.attendees.map(({ id }) => id)), [live.attendees]);
  const { found, searching, search } = useMemberSearch(live.everyone);
  const listed = useSteadyOrder(found, members.fetched && members.data);
  const typedKey = nameKey(search.value);
  const isStranger = searching && !group.readOnly && !found.some(({ name }) => nameKey(name) === typedKey);

  const { id, groupId } = session;
  const searchBox = useRef(null);
  const mark = useCallback(
    (member, here) => {
      // The matches stay for the rest of a family, and the next name needs no clearing first.
      searchBox.current.typeOver();
      return attempt(() => markAttendance({ id, groupId }, member, here));
    },
    [id, groupId],
  );

  const renderRow = (member, edges) => (
    <CheckRow
      member={member}
      checked={present.has(member.id)}
      unsynced={unsynced.has(attendanceId(id, member.id))}
      disabled={group.readOnly}
      onChange={mark}
      {...edges}
    />
  );

  function renderRoster() {
    if (!members.data) return <NotLoaded answer={members} />;
    // Offline, ticking goes on even though earlier check-ins cannot be shown.
    if (!live.heard && !live.offline) return <NotLoaded answer={live} />;
    return (
      <List
        items={listed}
        renderRow={renderRow}
        empty={!searching && <EmptyState icon="people-outline" title={t('members.empty')} body={t('mark.emptyHint')} />}
        footer={
          isStranger && <WalkIn group={group} session={session} memberCount={members.data.length} search={search} />
        }
      />
    );
  }

  const status = (
    <>
      <SyncStatus offlineNote={live.heard ? undefined : t('session.offline')} />
      {group.readOnly && <PlanLimit limit="group" group={group} />}
    </>
  );

  return (
    <Screen
      title={t('mark.title')}
      status={status}
      parent={parent}
      actions={<Button kind="link" shape="small" label={t('actions.done')} onPress={() => goBack(parent)} />}
    >
      <View style={[COLUMN, styles.top]}>
        <SearchBox ref={searchBox} {...search} label={t('mark.search')} />
        <View style={styles.summary}>
          <Text size={14} tone="quiet" style={styles.session}>
            {session.title} · {formats.shortDay(session.startsAt)}
          </Text>
          <Text aria-live="polite" size={14} weight="semibold">
            {t('mark.count', { present: live.count, total: live.everyone?.length ?? group.memberCount })}
          </Text>
        </View>
      </View>
      {renderRoster()}
    </Screen>
  );
});

const styles = StyleSheet.create({
  top: { paddingTop: 6 },
  summary: { flexDirection: 'row', gap: 12, marginHorizontal: 20, marginVertical: 8 },
  session: { flex: 1 },
  walkIn: { margin: GUTTER },
});
