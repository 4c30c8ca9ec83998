// A group's sessions, with marks that are still waiting counted in.
import { useMemo } from 'react';
import { cached } from '../stores/cache';
import { applyEdits } from '../stores/edit-kinds';
import { paths } from '../stores/paths';
import { useQueue } from '../stores/queue';
import { useAnswer } from './useAnswer';

function withWaitingMarks(session, edits) {
  const marks = edits.filter(({ sessionId }) => sessionId === session.id);
  if (marks.length === 0) return session;
  const path = paths.liveList(session.id);
  const heard = cached(path);
  const { attendees } = applyEdits(heard ?? { session, attendees: [] }, path, marks);
  return { ...session, presentCount: attendees.length + (heard ? 0 : session.presentCount) };
}

export function useSessions(groupId) {
  const answer = useAnswer(paths.sessions(groupId), { followEdits: true });
  const edits = useQueue((state) => state.edits);
  const data = useMemo(() => answer.data?.map((session) => withWaitingMarks(session, edits)), [answer.data, edits]);
  return { ...answer, data };
}
