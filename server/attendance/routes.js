// The live list, and marking attendance by hand.
import { applyMark } from '../../domain/attendance.js';
import { attendanceMark, liveListQuery } from '../../domain/schemas.js';
import { toMillis } from '../../domain/time.js';
import { attendanceIdParts, requireWritable, writeInGroup } from '../access/ownership.js';
import { found } from '../errors.js';
import { reachMember } from '../members/queries.js';
import { findSession } from '../sessions/queries.js';
import { recordJson } from './json.js';
import { heldLiveList } from './live-list.js';
import { findRecord, saveMark } from './queries.js';

async function markByHand(tx, group, { params, body, account }, now) {
  const { sessionId, memberId } = attendanceIdParts(params.id);
  found(await findSession(tx, sessionId));
  const member = found(await reachMember(tx, group.id, memberId));
  requireWritable(group);
  const stored = await findRecord(tx, sessionId, member.id);
  const about = { sessionId, memberId: member.id, editedBy: account.id };
  const changedAt = Math.min(toMillis(body.changedAt ?? now), now);
  const mark = { ...about, removed: body.removed, changedAt, method: 'manual' };
  // Unticking a duplicate that has since been merged must not untick the member.
  if (body.removed && member.id !== memberId) return stored ?? { ...about, ...applyMark(stored, mark) };
  return saveMark(tx, stored, mark);
}

export default async function attendanceRoutes(app) {
  app.get('/sessions/:id/attendance', { schema: { querystring: liveListQuery } }, async (request, reply) => {
    return (await heldLiveList(request)) ?? reply.code(204).send();
  });

  app.put('/attendance/:id', { schema: { body: attendanceMark } }, async (request) =>
    recordJson(await writeInGroup(request, (tx, group) => markByHand(tx, group, request, app.clock.now()))),
  );
}
