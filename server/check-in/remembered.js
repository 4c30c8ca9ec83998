// The members of a group who have checked in from this phone, kept in a signed cookie.
import { DAY } from '../../domain/time.js';
import { findRecord } from '../attendance/queries.js';
import { reachMember } from '../members/queries.js';

const MOST_REMEMBERED = 6;

// 400 days is the longest that browsers keep one. A Secure cookie would be dropped on a hall's plain http.
export const COOKIE_OPTIONS = {
  path: '/',
  httpOnly: true,
  sameSite: 'lax',
  secure: 'auto',
  maxAge: (400 * DAY) / 1000,
};

const cookieName = (groupId) => `members-${groupId}`;

function rememberedIds(request, groupId) {
  const cookie = request.cookies[cookieName(groupId)];
  return (cookie && request.unsignCookie(cookie).value?.split('_')) || [];
}

export function remember(reply, { groupId, member }) {
  const ids = [...new Set([member.id, ...rememberedIds(reply.request, groupId)])].slice(0, MOST_REMEMBERED);
  reply.setCookie(cookieName(groupId), ids.join('_'), { signed: true });
}

export const forget = (reply, groupId) => reply.clearCookie(cookieName(groupId));

// Each is { id, name, label, present }.
export async function rememberedMembers(request, door) {
  const { db } = request.server;
  const people = new Map();
  for (const rememberedId of rememberedIds(request, door.groupId)) {
    const member = await reachMember(db, door.groupId, rememberedId);
    if (!member || member.deletedAt) continue;
    const { id, name, label } = member;
    const record = await findRecord(db, door.id, id);
    people.set(id, { id, name, label, present: Boolean(record) && !record.removed });
  }
  return [...people.values()];
}
