// A group with a roster and an open session, made through the API, for tests of the leader's screens.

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
