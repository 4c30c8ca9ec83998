// Inviting, listing and removing a group's admins.
import { adminAddress } from '../../domain/schemas.js';
import { toIso } from '../../domain/time.js';
import { countTowardLimit, refuseAtLimit } from '../access/hourly-limits.js';
import { requireOwner, requireWritable, writeInGroup } from '../access/ownership.js';
import { findAccountByEmail } from '../account/queries.js';
import { found, invalid } from '../errors.js';

const adminJson = ({ groupId, accountId, inviteEmail, createdAt }) => ({
  groupId,
  accountId,
  inviteEmail,
  status: accountId ? 'active' : 'invited',
  createdAt: toIso(createdAt),
});

const adminsOf = (db, groupId) => db.selectFrom('groupAdmins').selectAll().where('groupId', '=', groupId);

async function invite(tx, group, { account, ip, body: { email } }, now) {
  const stored = await adminsOf(tx, group.id).where('inviteEmail', '=', email).executeTakeFirst();
  if (stored) return { admin: stored, isNew: false };
  requireWritable(group);
  const invited = await findAccountByEmail(tx, email);
  if (invited?.id === group.ownerId) throw invalid({ email: 'is_owner' });
  // Each invitation is a mail to any address that the caller likes.
  const inviter = { email: account.email, ip };
  await refuseAtLimit(tx, 'invitation', inviter, now);
  await countTowardLimit(tx, 'invitation', inviter, now);
  const admin = { groupId: group.id, inviteEmail: email, accountId: null, createdAt: now };
  await tx.insertInto('groupAdmins').values(admin).execute();
  return { admin, isNew: true, language: (invited ?? account).language };
}

export default async function adminRoutes(app) {
  app.get('/groups/:id/admins', { schema: {} }, async ({ group }) =>
    (await adminsOf(app.db, group.id).orderBy('createdAt').orderBy('inviteEmail').execute()).map(adminJson),
  );

  app.post('/groups/:id/admins', { schema: { body: adminAddress } }, async (request, reply) => {
    const now = app.clock.now();
    const { admin, isNew, language } = await writeInGroup(request, (tx, group) => invite(tx, group, request, now));
    if (!isNew) return adminJson(admin);
    const mailed = await app.mailer.sendInvitation({
      to: admin.inviteEmail,
      language,
      inviter: request.account.email,
      group: request.group.name,
      url: app.publicUrl(),
    });
    reply.code(201);
    return { ...adminJson(admin), mailed };
  });

  app.delete('/groups/:id/admins/:email', { schema: { params: adminAddress } }, async (request, reply) => {
    const { email } = request.params;
    if (email !== request.account.email) requireOwner(request.group);
    const { numDeletedRows } = await writeInGroup(request, (tx, group) =>
      tx.deleteFrom('groupAdmins').where('groupId', '=', group.id).where('inviteEmail', '=', email).executeTakeFirst(),
    );
    found(numDeletedRows);
    return reply.code(204).send();
  });
}
