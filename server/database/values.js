// Between the API's values and the database's, where flags are 0 or 1 and instants are milliseconds.
import { toIso, toMillis } from '../../domain/time.js';

const INSTANT_FIELDS = ['startsAt', 'memberSince'];

export const isoOrNull = (instant) => (instant === null ? null : toIso(instant));

function toColumn(name, value) {
  if (INSTANT_FIELDS.includes(name)) return toMillis(value);
  return typeof value === 'boolean' ? Number(value) : value;
}

export const toColumns = (body) =>
  Object.fromEntries(Object.entries(body).map(([name, value]) => [name, toColumn(name, value)]));
