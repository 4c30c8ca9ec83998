// A group with a roster and an open session, made through the API, for tests of the leader's screens.
import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

export async function meeting({ server, api }, names = [], { group: groupFields, session: sessionFields } = {}) {
  const group = await api.addGroup(groupFields);
  const members = {};
  for (const name of names) members[name] = await api.addMember(group, name);
  const session = await api.addSession(group, sessionFields);
  const namesOf = (people) => people.map(({ name }) => name).sort();
  const roster = () => api.ok.get(`/groups/${group.id}/members`);
  return {
    group,
    members,
    session,
    groupPath: `/group/${group.id}`,
    sessionPath: `/group/${group.id}/session/${session.id}`,
    scan: (name) =>
      server.anonymous.post('/public/checkin', { token: session.checkInToken, code: group.inviteCode, name }),
    present: async () => namesOf((await api.liveList(session)).attendees),
    roster,
    rosterNames: async () => namesOf(await roster()),
    sessions: () => api.ok.get(`/groups/${group.id}/sessions`),
  };
}

// The screen changes before the server does, so the server is asked until it agrees.
export async function becomes(read, expected) {
  for (let tries = 0; tries < 200 && !isDeepStrictEqual(await read(), expected); tries += 1) await pause(100);
  assert.deepEqual(await read(), expected);
}
