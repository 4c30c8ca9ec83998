// Each kind of queued edit: the call that saves it, the ids it involves, and how it shows in the cached lists.
// `saved` is the server's answer, once there is one. Applying an edit twice changes nothing more.
import { applyMark, attendanceId } from '../domain/attendance';
import { withChanges, withoutRecord, withRecords } from '../domain/records';
import { changeSession } from '../domain/session-changes';
import { toMillis } from '../domain/time';
import { paths } from './paths';

const shownOf = ({ name, label, isNewVisitor }) => ({ name, label, isNewVisitor });

// With no version, the next poll fetches the server's own list.
const withAttendees = (list, attendees) => ({ ...list, attendees, version: undefined });

export const EDIT_KINDS = {
  addMembers: {
    call: ({ groupId, members }) =>
      members.length === 1
        ? ['POST', paths.members(groupId), members[0]]
        : ['POST', `${paths.members(groupId)}/batch`, { members }],
    creates: true,
    targets: ({ members }) => members.map(({ id }) => id),
    members: (list, { members, madeAt }, saved) =>
      withRecords(
        list,
        saved ? [saved].flat() : members.map((each) => ({ createdAt: madeAt, memberSince: madeAt, ...each })),
      ),
  },
  changeMembers: {
    call: ({ groupId, ids, changes }) =>
      ids.length === 1
        ? ['PATCH', `/members/${ids[0]}`, changes]
        : ['PATCH', paths.members(groupId), { ids, ...changes }],
    targets: ({ ids }) => ids,
    members: (list, { ids, changes }) => withChanges(list, ids, changes),
    liveList(list, { ids, changes }) {
      const wanted = new Set(ids);
      if (!list.attendees.some(({ memberId }) => wanted.has(memberId))) return list;
      const changed = (each) => (wanted.has(each.memberId) ? { ...each, ...shownOf({ ...each, ...changes }) } : each);
      return withAttendees(list, list.attendees.map(changed));
    },
  },
  deleteMember: {
    call: ({ id }) => ['DELETE', `/members/${id}`],
    targets: ({ id }) => [id],
    members: (list, { id }) => withoutRecord(list, id),
  },
  restoreMember: {
    call: ({ member }) => ['PATCH', `/members/${member.id}`, { deletedAt: null }],
    targets: ({ member }) => [member.id],
    members: (list, { member }, saved) => withRecords(list, [saved ?? member]),
  },
  addSession: {
    call: ({ groupId, session }) => ['POST', paths.sessions(groupId), session],
    creates: true,
    targets: ({ session }) => [session.id],
    sessions: (list, { groupId, session }, saved) =>
      withRecords(list, [saved ?? { ...session, groupId, presentCount: 0 }]),
  },
  changeSession: {
    call: ({ id, changes }) => ['PATCH', `/sessions/${id}`, changes],
    targets: ({ id }) => [id],
    sessions: (list, { id, changes, madeAt }, saved) =>
      list.map((each) =>
        each.id === id ? (saved ?? { ...each, ...changeSession(each, changes, toMillis(madeAt)) }) : each,
      ),
  },
  deleteSession: {
    call: ({ id }) => ['DELETE', `/sessions/${id}`],
    targets: ({ id }) => [id],
    sessions: (list, { id }) => withoutRecord(list, id),
  },
  mark: {
    call: ({ sessionId, member, removed, changedAt }) => [
      'PUT',
      `/attendance/${attendanceId(sessionId, member.id)}`,
      { removed, changedAt },
    ],
    targets: ({ sessionId, member }) => [attendanceId(sessionId, member.id)],
    needs: ({ sessionId, member }) => [sessionId, member.id],
    liveList(list, { sessionId, member, removed, changedAt }, saved) {
      if (list.session.id !== sessionId) return list;
      // The server answers with another member's record when this one was merged meanwhile.
      const memberId = saved?.memberId ?? member.id;
      const shown = list.attendees.find((each) => each.memberId === memberId);
      const record = {
        ...shownOf(member),
        ...shown,
        ...(saved ?? applyMark(shown, { removed, changedAt, method: 'manual' })),
        memberId,
      };
      const others = list.attendees.filter((each) => each !== shown);
      return withAttendees(list, record.removed ? others : [record, ...others]);
    },
  },
};

// The answer cached for `path`, with the edit laid over it.
export function applyEdit(data, path, edit, saved) {
  const { members, sessions, liveList } = EDIT_KINDS[edit.kind];
  if (members && path === paths.members(edit.groupId)) return members(data, edit, saved);
  if (sessions && path === paths.sessions(edit.groupId)) return sessions(data, edit, saved);
  if (liveList && data.attendees) return liveList(data, edit, saved);
  return data;
}

export const applyEdits = (data, path, edits) => edits.reduce((shown, edit) => applyEdit(shown, path, edit), data);

export const targetsOf = (edit) => EDIT_KINDS[edit.kind].targets(edit);

const overlap = (some, others) => some.some((id) => others.includes(id));

// Whether `edit` is about a record that `earlier` makes.
export const buildsOn = (edit, earlier) =>
  EDIT_KINDS[earlier.kind].creates &&
  overlap(EDIT_KINDS[edit.kind].needs?.(edit) ?? targetsOf(edit), targetsOf(earlier));

export const mustFollow = (edit, earlier) => buildsOn(edit, earlier) || overlap(targetsOf(edit), targetsOf(earlier));
