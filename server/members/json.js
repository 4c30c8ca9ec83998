// A member as the API shows them.
import { toIso } from '../../domain/time.js';
import { isoOrNull } from '../database/values.js';

export const memberJson = (member, readOnly) => ({
  id: member.id,
  groupId: member.groupId,
  name: member.name,
  label: member.label,
  birthday: member.birthday,
  phone: member.phone,
  email: member.email,
  notes: member.notes,
  isNewVisitor: Boolean(member.isNewVisitor),
  source: member.source,
  memberSince: toIso(member.memberSince),
  createdAt: toIso(member.createdAt),
  deletedAt: isoOrNull(member.deletedAt),
  readOnly,
});
