// A leader with a new group, and shortcuts for giving it a past and reading its reports.
import { randomUUID } from 'node:crypto';
import { DAY, toIso, toMillis } from '../../domain/time.js';

const LONG_AGO = '2020-01-01T00:00:00.000Z';

export async function reportScene(server, { language, ...groupFields } = {}) {
  const leader = await server.signIn(`${randomUUID()}@example.org`, { language });
  const group = await leader.addGroup(groupFields);
  const path = (report) => `/groups/${group.id}/reports/${report}`;
  const read = (report) => leader.ok.get(path(report));
  const sessionAt = (startsAt, fields) => leader.addSession(group, { startsAt: toIso(startsAt), ...fields });
  return {
    leader,
    group,
    path,
    read,
    sessionAt,
    weekly: (first, count) =>
      Promise.all(Array.from({ length: count }, (_, week) => sessionAt(toMillis(first) + week * 7 * DAY))),
    regulars: (names, fields) =>
      leader.ok.post(`/groups/${group.id}/members/batch`, {
        members: names.map((name) => ({ id: randomUUID(), name, memberSince: LONG_AGO, ...fields })),
      }),
    tick: (sessions, members) =>
      Promise.all(sessions.flatMap((session) => members.map((member) => leader.mark(session, member)))),
    scan: (session, name) =>
      server.anonymous.ok.post('/public/checkin', { token: session.checkInToken, code: group.inviteCode, name }),
    rateOf: async ({ name }) => (await read('rate')).rows.find((row) => row.name === name),
    trendOf: async (month) => (await read('trend')).months.find((entry) => entry.month === month),
  };
}

export const numberedNames = (count, word = 'Member') =>
  Array.from({ length: count }, (_, index) => `${word} ${index + 1}`);
