// Listing, making, editing, opening, closing and deleting sessions.
import { newSession, sessionChanges } from '../../domain/schemas.js';
import { changeSession } from '../../domain/session-changes.js';
import { requireWritable, writeInGroup } from '../access/ownership.js';
import { updateRow } from '../database/rows.js';
import { toColumns } from '../database/values.js';
import { found, Refusal } from '../errors.js';
import { sessionJson } from './json.js';
import { findSession, insertSession, sessionsOf } from './queries.js';

export default async function sessionRoutes(app) {
  app.get('/groups/:id/sessions', { schema: {} }, async ({ group }) =>
    (await sessionsOf(app.db, group.id).execute()).map((session) => sessionJson(app, group, session)),
  );

  app.post('/groups/:id/sessions', { schema: { body: newSession } }, async (request, reply) => {
    const { session, isNew } = await writeInGroup(request, async (tx, group) => {
      const stored = request.body.id && (await findSession(tx, request.body.id));
      if (stored) return { session: found(stored.groupId === group.id && stored), isNew: false };
      requireWritable(group);
      const details = { ...toColumns(request.body), groupId: group.id };
      return { session: await insertSession(tx, details, app.clock.now()), isNew: true };
    });
    reply.code(isNew ? 201 : 200);
    return sessionJson(app, request.group, session);
  });

  app.patch('/sessions/:id', { schema: { body: sessionChanges } }, (request) =>
    writeInGroup(request, async (tx, group) => {
      const session = found(await findSession(tx, request.params.id));
      // "Did not meet" and its undo are allowed on every plan.
      if (Object.keys(request.body).some((field) => field !== 'cancelled')) requireWritable(group);
      const { refusal, ...changes } = changeSession(session, toColumns(request.body), app.clock.now());
      if (refusal) throw new Refusal(refusal);
      return sessionJson(app, group, await updateRow(tx, 'sessions', session, changes));
    }),
  );

  app.delete('/sessions/:id', { schema: {} }, async (request, reply) => {
    await writeInGroup(request, async (tx) => {
      const { id, presentCount } = found(await findSession(tx, request.params.id));
      if (presentCount > 0) throw new Refusal('has_attendance');
      await tx.deleteFrom('sessions').where('id', '=', id).execute();
    });
    return reply.code(204).send();
  });
}
