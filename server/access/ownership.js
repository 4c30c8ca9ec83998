// Finds the group behind the id in a route's address, if the caller has a role in it.
import { fields } from '../../domain/fields.js';
import { compiled } from '../database/compiled.js';
import { found, Refusal } from '../errors.js';
import { findGroup } from '../groups/queries.js';

const wellFormed = (id) => found(fields.id.safeParse(id).data);

function groupIdFrom(table) {
  const select = compiled((db, $) => db.selectFrom(table).select('groupId').where('id', '=', $.id));
  return async (db, id) => found((await select(db, { id: wellFormed(id) }))[0]).groupId;
}

const groupIdOfSession = groupIdFrom('sessions');

const GROUP_ID_FINDERS = {
  '/groups/:id': (_db, id) => wellFormed(id),
  '/members/:id': groupIdFrom('members'),
  '/sessions/:id': groupIdOfSession,
  '/attendance/:id': (db, id) => groupIdOfSession(db, attendanceIdParts(id).sessionId),
};

const selectAdmin = compiled((db, $) =>
  db.selectFrom('groupAdmins').select('groupId').where('accountId', '=', $.accountId).where('groupId', '=', $.groupId),
);

export function attendanceIdParts(id) {
  const [sessionId, ...rest] = id.split('_');
  return { sessionId: wellFormed(sessionId), memberId: wellFormed(rest.join('_')) };
}

export const roleIn = (group, account) => (group.ownerId === account.id ? 'owner' : 'admin');

// Someone else's group answers as an unknown one does.
export async function callersGroup(db, request, groupId = request.group.id) {
  const { account, server } = request;
  const group = found(await findGroup(db, groupId, server.clock.now()));
  group.role = roleIn(group, account);
  if (group.role === 'admin') found((await selectAdmin(db, { groupId, accountId: account.id }))[0]);
  return group;
}

// The hook that sets `request.group` for a route. A route with an id that nothing here can trace is a mistake.
export function ownershipCheck(url) {
  const findGroupId = GROUP_ID_FINDERS[url.split('/', 3).join('/')];
  if (!findGroupId) throw new Error(`No ownership check covers ${url}`);
  return async (request) => {
    const { db } = request.server;
    request.group = await callersGroup(db, request, await findGroupId(db, request.params.id));
  };
}

// Runs `work(tx, group)` under the group's lock, with the group as it stands there.
export const writeInGroup = (request, work) =>
  request.server.write(request.group.id, async (tx) => work(tx, await callersGroup(tx, request)));

export function requirePlan(allowed) {
  if (!allowed) throw new Refusal('plan_required');
}

export const requireWritable = (group) => requirePlan(!group.readOnly);

export function requireOwner(group) {
  if (group.role !== 'owner') throw new Refusal('owner_only');
}
