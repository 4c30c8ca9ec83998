// A group with an open session, and the ways in which a member reaches its door.
import { randomUUID } from 'node:crypto';

let phones = 0;

// An address that no other call has used, so that the limit stays out of the way.
function newAddress() {
  phones += 1;
  return `127.2.${(phones >> 8) & 255}.${phones & 255}`;
}

export function doorOf(server, leader, session) {
  const { pathname, search, searchParams } = new URL(session.checkInUrl);
  const link = { token: pathname.split('/').at(-1), code: searchParams.get('code') };

  async function call(request, { from = newAddress(), headers, cookies } = {}) {
    const reply = await server.app.inject({
      ...request,
      remoteAddress: from,
      cookies,
      headers: { ...request.headers, ...headers },
    });
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: reply.headers['content-type'].includes('json') ? reply.json() : reply.body,
      bytes: reply.rawPayload.length,
      cookies: Object.fromEntries(reply.cookies.map(({ name, value }) => [name, value])),
    };
  }

  const form = (fields) => ({
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: String(new URLSearchParams({ code: link.code, ...fields })),
  });

  const scan = (fields, phone) => call({ method: 'POST', url: '/public/checkin', body: { ...link, ...fields } }, phone);

  return {
    ...link,
    session,
    path: pathname + search,
    scan,
    // From the address that a test's browser has.
    reachLimit: () => Promise.all([...'ABCDEFGHIJ'].map((name) => scan({ name }, { from: '127.0.0.1' }))),
    suggest: (fields, phone) => call({ url: '/public/suggestions', query: { ...link, ...fields } }, phone),
    open: (query = { code: link.code }, phone = {}) => call({ url: pathname, query }, phone),
    submit: (fields, phone) => call({ method: 'POST', url: pathname, ...form(fields) }, phone),
    attendees: async () => (await leader.liveList(session)).attendees,
    present: async () => (await leader.liveList(session)).attendees.map(({ name }) => name).sort(),
  };
}

// `roster` holds names, or [name, fields].
export async function doorScene(server, { roster = [], group: groupFields, session: sessionFields } = {}) {
  const leader = await server.signIn(`${randomUUID()}@example.org`);
  const group = await leader.addGroup(groupFields);
  const members = [];
  for (const entry of roster) members.push(await leader.addMember(group, ...[entry].flat()));
  const anotherDoor = async (fields) => doorOf(server, leader, await leader.addSession(group, fields));
  const directory = () => leader.ok.get(`/groups/${group.id}/members`);
  return { leader, group, members, anotherDoor, directory, ...(await anotherDoor(sessionFields)) };
}
