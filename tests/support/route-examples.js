// A well-formed call for every route, about one leader's own data. A route that is missing here fails its tests.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

// HEAD shares its checks with GET.
export const routesOf = (server) => server.app.routeTable.filter(({ method }) => method !== 'HEAD');

// Gives `exampleFor(route)`, which is { params, query?, body?, form? }.
export async function routeExamples(leader) {
  const group = await leader.addGroup({ sharedWifi: true });
  const session = await leader.addSession(group);
  const [member, other] = [await leader.addMember(group, 'Al'), await leader.addMember(group, 'Bea')];
  const admin = await leader.ok.post(`/groups/${group.id}/admins`, { email: 'admin@example.org' });
  await leader.mark(session, other);

  const { startsAt, checkInToken: token } = session;
  const month = startsAt.slice(0, 7);
  const ids = { groups: group.id, members: member.id, sessions: session.id, attendance: `${session.id}_${member.id}` };
  const contact = { name: 'Cy', phone: '555 0100', email: 'cy@example.org' };
  const profile = {
    ...contact,
    label: 'Jr.',
    birthday: '1990-03-01',
    notes: 'Tenor',
    isNewVisitor: true,
    memberSince: startsAt,
  };
  const arrival = { ...contact, code: group.inviteCode, memberId: undefined, attemptId: randomUUID() };
  const plan = { title: 'Concert', startsAt, durationMin: 60 };
  const { name, meetingDay, defaultStart, timeZone, inviteCode, reminderEnabled, reminderLeadMin, sharedWifi } = group;
  const settings = {
    name,
    meetingDay,
    defaultStart,
    timeZone,
    inviteCode,
    reminderEnabled,
    reminderLeadMin,
    sharedWifi,
  };

  const inputs = {
    'POST /auth/email': { body: { email: 'new@example.org', code: undefined, language: 'ja' } },
    'PATCH /account': { body: { language: 'ko' } },
    'POST /groups': { body: { id: undefined, ...settings } },
    'PATCH /groups/:id': { body: settings },
    'POST /groups/:id/admins': { body: { email: 'helper@example.org' } },
    'POST /groups/:id/members': { body: { id: undefined, ...profile } },
    'POST /groups/:id/members/batch': { body: { members: [{ id: undefined, ...profile }] } },
    'PATCH /groups/:id/members': { body: { ids: [member.id], isNewVisitor: false, memberSince: startsAt } },
    'PATCH /members/:id': { body: { ...profile, deletedAt: null } },
    'POST /members/:id/merge': { body: { intoId: other.id } },
    'POST /groups/:id/sessions': { body: { id: undefined, seriesId: randomUUID(), ...plan } },
    'PATCH /sessions/:id': { body: { ...plan, status: 'open', cancelled: false } },
    'GET /sessions/:id/attendance': { query: { after: 'older' } },
    'PUT /attendance/:id': { body: { removed: false, changedAt: startsAt } },
    'GET /groups/:id/reports/rate': { query: { from: month } },
    'GET /groups/:id/reports/detail': { query: { month } },
    'GET /groups/:id/reports/personal': { query: { memberId: member.id } },
    'POST /purchases/verify': {
      body: { platform: 'ios', productId: 'standard', receipt: `local:${leader.account.id}` },
    },
    'POST /public/checkin': { body: { token, ...arrival } },
    'GET /public/suggestions': { query: { token, code: inviteCode, q: 'al' } },
    'GET /c/:token': { query: { code: inviteCode, lang: 'ja' } },
    'POST /c/:token': { query: { lang: 'ko' }, form: arrival },
  };

  return ({ method, url }) => {
    const input = inputs[`${method} ${url}`];
    assert.ok(input || ['GET', 'DELETE'].includes(method), `${method} ${url} needs an example`);
    const known = { id: ids[url.split('/')[1]], email: admin.inviteEmail, token };
    const params = Object.fromEntries([...url.matchAll(/:(\w+)/g)].map(([, param]) => [param, known[param]]));
    assert.ok(Object.values(params).every(Boolean), `${url} needs examples of its parameters`);
    return { params, ...input };
  };
}

const encode = (values) =>
  new URLSearchParams(
    Object.entries(values).flatMap(([name, value]) => [value ?? []].flat().map((one) => [name, one])),
  );

// The options with which `app.inject` makes a call.
export function callOf({ method, url }, { params, query = {}, body, form }, token) {
  const path = url.replace(/:(\w+)/g, (_, name) => encodeURIComponent(String(params[name]).toWellFormed()));
  const payload = form ? String(encode(form)) : JSON.stringify(body);
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(payload && { 'content-type': form ? 'application/x-www-form-urlencoded' : 'application/json' }),
  };
  return { method, url: `${path}?${encode(query)}`, payload, headers };
}
