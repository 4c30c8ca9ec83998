// How a member is named and ordered in a report.
import { nameOrder } from '../names.js';

// Namesakes go by label and then by id, so that their order never changes between two readings.
export function memberOrder(language) {
  const compare = nameOrder(language);
  return (a, b) =>
    compare(a.name, b.name) || compare(a.label ?? '', b.label ?? '') || (a.memberId < b.memberId ? -1 : 1);
}

export const memberRow = ({ id, name, label, isNewVisitor }, figures) => ({
  memberId: id,
  name,
  label,
  isNewVisitor: Boolean(isNewVisitor),
  ...figures,
});
