// Changes to sessions.
import { withChanges } from '../domain/records';
import { newId } from '../services/ids';
import { request } from './account';
import { noteSavedEdit, reviseAnswer } from './cache';
import { paths } from './paths';
import { enqueue } from './queue';

// One session for each start; several make a series. Resolves to the first one's id.
export async function addSessions(groupId, { title, durationMin }, starts) {
  const seriesId = starts.length > 1 ? newId() : undefined;
  const sessions = starts.map((startsAt) => ({ id: newId(), title, startsAt, durationMin, seriesId }));
  await Promise.all(sessions.map((session) => enqueue({ kind: 'addSession', groupId, session, subject: title })));
  return sessions[0].id;
}

export async function changeSession({ groupId, id, title }, changes) {
  if (Object.keys(changes).length > 0) await enqueue({ kind: 'changeSession', groupId, id, changes, subject: title });
}

export const deleteSession = ({ groupId, id, title }) =>
  enqueue({ kind: 'deleteSession', groupId, id, subject: title });

// Needs a connection: an Open or Close that arrived late would act on another moment.
export async function setSessionStatus({ groupId, id }, status) {
  const saved = await request('PATCH', `/sessions/${id}`, { status });
  reviseAnswer(paths.sessions(groupId), (sessions) => withChanges(sessions, [id], saved));
  noteSavedEdit();
}
