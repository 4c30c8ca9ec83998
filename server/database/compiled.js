// Queries that run often enough to be worth building only once.
import { sql } from 'kysely';

class Placeholder {
  constructor(name) {
    this.name = name;
  }
}

const placeholders = new Proxy({}, { get: (_, name) => sql.val(new Placeholder(name)) });

const directRunners = new WeakMap();

// Has `run(sql, parameters)` answer compiled queries on `db`: Kysely's path to SQLite costs as much as a small query.
export const runDirectly = (db, run) => directRunners.set(db, run);

// `build(db, $)` makes a Kysely query with `$.name` for each value. The result is `(db, values) => rows`.
export function compiled(build) {
  const byDialect = new WeakMap();
  return async (db, values) => {
    const { adapter } = db.getExecutor();
    if (!byDialect.has(adapter)) byDialect.set(adapter, build(db, placeholders).compile());
    const query = byDialect.get(adapter);
    const parameters = query.parameters.map((value) => (value instanceof Placeholder ? values[value.name] : value));
    return directRunners.get(db)?.(query.sql, parameters) ?? (await db.executeQuery({ ...query, parameters })).rows;
  };
}

// A row to insert or set, each column taking the value of its own name.
export const columnsFrom = ($, names) => Object.fromEntries(names.map((name) => [name, $[name]]));
