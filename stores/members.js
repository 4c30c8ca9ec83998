// Changes to a roster. `subject` names an edit in the list of those that were refused.
import { DELAYS } from '../constants/delays';
import { withoutRecord, withRecords } from '../domain/records';
import { newId } from '../services/ids';
import { request } from './account';
import { load, noteSavedEdit, reviseAnswer } from './cache';
import { paths } from './paths';
import { enqueue } from './queue';

// Well inside the server's limit on a request's size.
const BATCH = 1000;

const subjectOf = (members) => members[0].name + (members.length > 1 ? ` +${members.length - 1}` : '');

export async function addMembers(groupId, people) {
  const added = people.map((person) => ({ id: newId(), isNewVisitor: false, ...person }));
  for (let from = 0; from < added.length; from += BATCH) {
    const members = added.slice(from, from + BATCH);
    await enqueue({ kind: 'addMembers', groupId, members, subject: subjectOf(members) });
  }
  return added;
}

export async function changeMembers(groupId, members, changes) {
  if (members.length === 0 || Object.keys(changes).length === 0) return;
  await enqueue({
    kind: 'changeMembers',
    groupId,
    ids: members.map(({ id }) => id),
    changes,
    subject: subjectOf(members),
  });
}

export const markAsRegular = (groupId, members) => changeMembers(groupId, members, { isNewVisitor: false });

export const deleteMember = (groupId, { id, name }) => enqueue({ kind: 'deleteMember', groupId, id, subject: name });

export const restoreMember = (groupId, member) =>
  enqueue({ kind: 'restoreMember', groupId, member, subject: member.name });

// Needs a connection.
export async function mergeMember(groupId, duplicate, into) {
  const member = await request('POST', `/members/${duplicate.id}/merge`, { intoId: into.id });
  reviseAnswer(paths.members(groupId), (members) => withRecords(withoutRecord(members, duplicate.id), [member]));
  noteSavedEdit();
}

const rostersDue = new Set();

// One fetch serves all the visitors who arrive together.
export function loadRosterSoon(groupId) {
  if (rostersDue.has(groupId)) return;
  rostersDue.add(groupId);
  setTimeout(() => {
    rostersDue.delete(groupId);
    Promise.allSettled([load(paths.members(groupId))]);
  }, DELAYS.rosterCatchUp);
}
