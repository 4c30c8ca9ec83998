// Ids for the rows that the server makes in a rush.
import { randomUUID } from 'node:crypto';

// A version 7 UUID. It starts with the time, so a commit's new rows share index pages where random ids take one each.
export function timeOrderedId(now) {
  const time = Math.floor(now).toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}
