// The usual start of an API test, and ways to look at what came of it.
import assert from 'node:assert/strict';
import { startServer } from './server.js';

const TABLES = 'accounts tokens signInCodes countedActs purchases groups groupAdmins members sessions attendance';

// A server that closes with the test, a signed-in leader and their group.
export async function scene(t, options) {
  const server = await startServer(options);
  t.after(() => server.close());
  const leader = await server.signIn();
  return { server, leader, group: await leader.addGroup() };
}

export function assertRefused({ status, body }, expectedStatus, error, fields) {
  assert.deepEqual({ status, error: body.error, fields: body.fields }, { status: expectedStatus, error, fields });
}

export const checkIn = (server, group, session, fields, headers) =>
  server.anonymous.post('/public/checkin', { token: session.checkInToken, code: group.inviteCode, ...fields }, headers);

// Every table's rows, as sorted JSON text.
export async function storedRows({ app }) {
  const rowsOf = async (table) =>
    (await app.db.selectFrom(table).selectAll().execute()).map((row) => JSON.stringify(row));
  return Object.fromEntries(
    await Promise.all(TABLES.split(' ').map(async (table) => [table, (await rowsOf(table)).sort()])),
  );
}
