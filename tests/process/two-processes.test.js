// Two server processes on one PostgreSQL database.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { apiClient } from '../support/api-client.js';
import { openMeeting, serveForTest } from '../support/command.js';
import { freshSchema, POSTGRES_URL } from '../support/test-database.js';

test('two processes, started at once', { skip: !POSTGRES_URL && 'TEST_DATABASE_URL is not set' }, async (t) => {
  const { databaseUrl, remove } = await freshSchema();
  const [one, two] = await Promise.all([1, 2].map(() => serveForTest(t, { DATABASE_URL: databaseUrl })));
  t.after(remove);
  const { leader, group, session, door } = await openMeeting(one);
  const leaderAtTwo = apiClient(two.url, leader.token).ok;
  const liveList = `/sessions/${session.id}/attendance`;

  await t.test("accept each other's codes and tokens", async () => {
    const email = 'ann@example.org';
    await one.anonymous.ok.post('/auth/email', { email });
    const { token } = await two.anonymous.ok.post('/auth/email', {
      email,
      code: await one.printed(`Sign-in code for ${email}: `),
    });
    assert.equal((await apiClient(one.url, token).ok.get('/account')).email, email);
  });

  await t.test("show each other's check-ins to a list that is being held", async () => {
    const held = leaderAtTwo.get(`${liveList}?after=${(await leaderAtTwo.get(liveList)).version}`);
    await sleep(100);
    await one.anonymous.ok.post('/public/checkin', { ...door, name: 'Al' });
    assert.deepEqual(
      (await held).attendees.map(({ name }) => name),
      ['Al'],
    );
  });

  await t.test("accept each other's cookies", async () => {
    const body = new URLSearchParams({ code: door.code, name: 'Beatrice' });
    const [cookie] = (await fetch(session.checkInUrl, { method: 'POST', body })).headers.get('set-cookie').split(';');
    const next = await leaderAtTwo.post(`/groups/${group.id}/sessions`, { ...session, id: undefined });
    assert.ok(next.checkInUrl.startsWith(two.url));
    assert.match(await (await fetch(next.checkInUrl, { headers: { cookie } })).text(), /Beatrice/);
  });

  await t.test('make one visitor from one new name sent to both at once', async () => {
    for (const name of ['Cy', 'Di', 'Ed']) {
      const sends = Array.from({ length: 20 }, (_, index) =>
        [one, two][index % 2].anonymous.post('/public/checkin', { ...door, name }),
      );
      assert.deepEqual((await Promise.all(sends)).map(({ status }) => status).sort(), [200, ...Array(19).fill(409)]);
    }
    assert.equal((await leaderAtTwo.get(`/groups/${group.id}/members`)).length, 5);
    assert.equal((await leaderAtTwo.get(liveList)).session.presentCount, 5);
  });
});
