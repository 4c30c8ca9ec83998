// What can be done about the people in a session's list.
import { router } from 'expo-router';
import { t } from '../../services/translation';
import { markAttendance } from '../../stores/attendance';
import { changeMembers, deleteMember, markAsRegular, restoreMember } from '../../stores/members';
import { offer, showUndo } from '../../stores/notices';
import { routes } from '../../utils/routes';

export async function makeRegular(group, visitors) {
  await markAsRegular(group.id, visitors);
  showUndo(t('session.madeRegular', { count: visitors.length }), () =>
    changeMembers(group.id, visitors, { isNewVisitor: true }),
  );
}

async function remove(session, member, { fromRoster }) {
  await markAttendance(session, member, false);
  if (fromRoster) await deleteMember(session.groupId, member);
  showUndo(t('session.removed', { name: member.name }), async () => {
    if (fromRoster) await restoreMember(session.groupId, member);
    await markAttendance(session, member, true);
  });
}

export function offerAttendeeMenu(group, session, member) {
  const open =
    (...rest) =>
    () =>
      router.push(routes.member(group.id, member.id, ...rest));
  const writable = !group.readOnly;
  const visitor = member.isNewVisitor;
  return offer({
    title: member.name,
    choices: [
      visitor &&
        writable &&
        !member.readOnly && { label: t('members.markRegular'), run: () => makeRegular(group, [member]) },
      visitor && { label: t('merge.offer'), run: open('merge?from=session') },
      { label: t('session.viewMember'), run: open() },
      writable && {
        kind: 'danger',
        label: t('session.removeCheckIn'),
        run: () => remove(session, member, { fromRoster: false }),
      },
      visitor &&
        writable && {
          kind: 'danger',
          label: t('session.removeVisitor'),
          run: () => remove(session, member, { fromRoster: true }),
        },
    ],
  });
}
