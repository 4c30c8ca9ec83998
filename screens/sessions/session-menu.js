// What can be done to a session, besides opening and closing it.
import { router } from 'expo-router';
import { laterEmptyRepeats } from '../../domain/scheduling';
import { t } from '../../services/translation';
import { ask, confirm, offer, showUndo } from '../../stores/notices';
import { changeSession, deleteSession, setSessionStatus } from '../../stores/sessions';
import { goBack, routes } from '../../utils/routes';

export const undoDidNotMeet = (session) => changeSession(session, { cancelled: false });

export async function markDidNotMeet(session) {
  await changeSession(session, { cancelled: true });
  showUndo(t('session.markedDidNotMeet'), () => undoDidNotMeet(session));
}

// Those who checked in during a try-out would count as present at the real meeting.
export const confirmKeepingMarks = async (count, label) =>
  count === 0 || confirm({ title: t('session.alreadyPresent', { count }), body: t('session.staysPresent'), label });

export async function backToScheduled(session, presentCount) {
  if (await confirmKeepingMarks(presentCount, t('session.backToScheduled')))
    await setSessionStatus(session, 'scheduled');
}

async function askToDelete(session, sessions) {
  const repeats = laterEmptyRepeats(session, sessions);
  const choice = await ask({
    title: t('session.deleteTitle', { title: session.title }),
    body: t('session.deleteBody'),
    choices: [
      { kind: 'danger', label: t(repeats.length > 0 ? 'session.deleteOne' : 'actions.delete'), doomed: [session] },
      repeats.length > 0 && {
        kind: 'danger',
        label: t('session.deleteRepeats', { count: repeats.length }),
        doomed: [session, ...repeats],
      },
    ],
  });
  if (!choice) return;
  goBack(routes.group(session.groupId));
  await Promise.all(choice.doomed.map(deleteSession));
}

export const offerSessionMenu = ({ group, session, sessions, isEmpty }) =>
  offer({
    title: session.title,
    choices: [
      !group.readOnly && {
        icon: 'pencil-outline',
        label: t('sessions.edit'),
        run: () => router.push(routes.session(group.id, session.id, 'edit')),
      },
      !session.cancelled && {
        icon: 'close-circle-outline',
        label: t('session.status.cancelled'),
        run: () => markDidNotMeet(session),
      },
      session.cancelled && {
        icon: 'arrow-undo-outline',
        label: t('session.didMeet'),
        run: () => undoDidNotMeet(session),
      },
      isEmpty && {
        kind: 'danger',
        icon: 'trash-outline',
        label: t('session.delete'),
        run: () => askToDelete(session, sessions),
      },
    ],
  });
