// What a member keeps when a duplicate is folded into them.

const FILLED_IF_EMPTY = ['label', 'birthday', 'phone', 'email'];

// The member's own name and tag stay.
export const mergedDetails = (member, duplicate) => ({
  ...Object.fromEntries(FILLED_IF_EMPTY.map((field) => [field, member[field] ?? duplicate[field]])),
  notes: [...new Set([member.notes, duplicate.notes])].filter(Boolean).join('\n') || null,
  memberSince: Math.min(member.memberSince, duplicate.memberSince),
});

// Present wherever either was. The member may have no record of their own.
export function mergedRecord(own, duplicates) {
  if (!own) return duplicates;
  const [kept, other] = own.removed && !duplicates.removed ? [duplicates, own] : [own, duplicates];
  return {
    ...kept,
    changedAt: Math.max(kept.changedAt, other.changedAt),
    attemptId: kept.attemptId ?? other.attemptId,
  };
}
