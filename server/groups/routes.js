// Listing, making, editing and deleting groups.
import { randomBytes, randomUUID } from 'node:crypto';
import { INVITE_CODE_LENGTH, inviteCodeFrom } from '../../domain/invite-codes.js';
import { allowsReminders } from '../../domain/plans.js';
import { groupChanges, newGroup } from '../../domain/schemas.js';
import { requireOwner, requirePlan, requireWritable, writeInGroup } from '../access/ownership.js';
import { toColumns } from '../database/values.js';
import { found } from '../errors.js';
import { groupJson } from './json.js';
import { findGroup, groupsOf, insertGroup, updateGroup } from './queries.js';

const DEFAULT_REMINDER_LEAD_MIN = 60;

function requireAllowed(group, { reminderEnabled }) {
  requireWritable(group);
  requirePlan(!reminderEnabled || allowsReminders(group.plan));
}

async function createGroup(tx, details, now) {
  const stored = await tx.selectFrom('groups').select('ownerId').where('id', '=', details.id).executeTakeFirst();
  if (stored) found(stored.ownerId === details.ownerId);
  else await insertGroup(tx, { ...details, createdAt: now });
  const group = await findGroup(tx, details.id, now);
  // A group that would be read-only from the start is one too many for the plan.
  if (!stored) requireAllowed(group, details);
  return { group, isNew: !stored };
}

export default async function groupRoutes(app) {
  app.get('/groups', { schema: {} }, async (request) => {
    const groups = [];
    for (const group of await groupsOf(app.db, request.account.id, app.clock.now())) {
      groups.push(await groupJson(request, group));
    }
    return groups;
  });

  app.post('/groups', { schema: { body: newGroup } }, async (request, reply) => {
    const details = {
      id: randomUUID(),
      inviteCode: inviteCodeFrom(randomBytes(INVITE_CODE_LENGTH)),
      reminderLeadMin: DEFAULT_REMINDER_LEAD_MIN,
      ...toColumns(request.body),
      ownerId: request.account.id,
    };
    const locks = [details.ownerId, details.id];
    const { group, isNew } = await app.write(locks, (tx) => createGroup(tx, details, app.clock.now()));
    reply.code(isNew ? 201 : 200);
    return groupJson(request, group);
  });

  app.patch('/groups/:id', { schema: { body: groupChanges } }, async (request) => {
    const changed = await writeInGroup(request, (tx, group) => {
      requireAllowed(group, request.body);
      return updateGroup(tx, group, toColumns(request.body));
    });
    return groupJson(request, changed);
  });

  app.delete('/groups/:id', { schema: {} }, async (request, reply) => {
    requireOwner(request.group);
    await writeInGroup(request, (tx, group) => updateGroup(tx, group, { ownerId: null }));
    app.sweeper.sweep();
    return reply.code(204).send();
  });
}
