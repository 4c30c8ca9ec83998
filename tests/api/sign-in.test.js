// Signing in by code, its limits, tokens and the account.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '../../domain/languages.js';
import { DAY, HOUR, MINUTE, toIso } from '../../domain/time.js';
import { assertRefused, scene, storedRows } from '../support/scene.js';

const ANN = 'ann@example.org';

async function door(t, options) {
  const { server } = await scene(t, { env: { TRUST_PROXY: '127.0.0.1' }, ...options });
  server.clock.freeze();
  const send = (body, place = 1) =>
    server.anonymous.post('/auth/email', body, { 'x-forwarded-for': `192.0.2.${place}` });
  return {
    server,
    send,
    ask: (place, email = ANN) => send({ email }, place),
    enter: (place, code = server.codeFor(ANN)) => send({ email: ANN, code }, place),
  };
}

async function repeat(times, expectedStatus, call) {
  for (let round = 0; round < times; round += 1) assert.equal((await call(round)).status, expectedStatus);
}

test('the account and its trial begin at the first right code, however the address and code are typed', async (t) => {
  const { server, send } = await door(t);
  const asked = await send({ email: ' Ann@Example.ORG ' });
  assert.deepEqual([asked.status, asked.body], [202, { delivery: 'console' }]);
  assert.doesNotMatch((await storedRows(server)).accounts.join(), /ann@/);

  server.clock.advance(5 * MINUTE);
  const fullWidth = server.codeFor(ANN).replace(/\d/g, (digit) => `${'０１２３４５６７８９'[digit]} `);
  const { status, body } = await send({ email: 'ANN@example.org', code: fullWidth, language: 'ko' });
  assert.equal(status, 200);
  const { email, plan, language, trialEndsAt } = body.account;
  assert.deepEqual([email, plan, language, trialEndsAt], [ANN, 'trial', 'ko', toIso(server.clock.now() + 30 * DAY)]);
  assert.ok(!JSON.stringify(await storedRows(server)).includes(body.token));

  server.clock.advance(DAY);
  assert.deepEqual((await send({ email: ANN })).body, asked.body);
  assert.deepEqual((await server.signIn(ANN)).account, body.account);
});

test('a code is good once, for ten minutes, for its own address', async (t) => {
  const { server, send, ask, enter } = await door(t);
  await ask();
  assertRefused(await send({ email: 'bob@example.org', code: server.codeFor(ANN) }), 401, 'unauthorized');
  server.clock.advance(10 * MINUTE - 1);
  const both = await Promise.all([enter(), enter()]);
  assert.deepEqual(both.map(({ status }) => status).sort(), [200, 401]);
  await ask();
  server.clock.advance(10 * MINUTE);
  assertRefused(await enter(), 401, 'unauthorized');
});

test("asking again replaces one's own code, but a stranger's asking does not", async (t) => {
  const { server, ask, enter } = await door(t);
  const codes = [];
  for (const place of [1, 1, 2]) codes.push(await ask(place).then(() => server.codeFor(ANN)));
  assert.equal((await enter(1, codes[0])).status, 401);
  assert.equal((await enter(3, codes[1])).status, 200);
});

test('an address gets 5 codes an hour from one IP and 50 in all; an IP gets 30', async (t) => {
  const { server, ask } = await door(t);
  await repeat(5, 202, () => ask(1));
  server.clock.advance(20 * MINUTE);
  const refused = await ask(1);
  assertRefused(refused, 429, 'too_many');
  assert.equal(refused.headers.get('retry-after'), '2400');
  await repeat(45, 202, (round) => ask(2 + round));
  assertRefused(await ask(99), 429, 'too_many');

  await repeat(30, 202, (round) => ask(200, `person${round}@example.org`));
  assertRefused(await ask(200, 'one-more@example.org'), 429, 'too_many');
  server.clock.advance(40 * MINUTE);
  assert.equal((await ask(1)).status, 202);
});

test('an address gets 10 wrong tries an hour from one IP and 100 in all, new code or not', async (t) => {
  const { server, ask, enter } = await door(t);
  await repeat(10, 401, () => enter(1, '00000000'));
  await ask(1);
  assertRefused(await enter(1), 429, 'too_many');
  assert.equal((await enter(2)).status, 200);

  await repeat(90, 401, (round) => enter(2 + round, '00000000'));
  await ask(200);
  assertRefused(await enter(200), 429, 'too_many');
  server.clock.advance(HOUR);
  await ask(1);
  assert.equal((await enter(1)).status, 200);
});

test('X-Forwarded-For is not believed without TRUST_PROXY', async (t) => {
  const { ask } = await door(t, { env: {} });
  await repeat(5, 202, (round) => ask(round));
  assertRefused(await ask(9), 429, 'too_many');
});

test('with mail, the code goes by mail in the language asked for, and nowhere else', async (t) => {
  const { server, send } = await door(t, { mail: true });
  for (const language of LANGUAGES)
    assert.deepEqual((await send({ email: ANN, language })).body, { delivery: 'email' });
  const messages = server.mail.filter(({ to }) => to === ANN);
  assert.equal(new Set(messages.map(({ subject }) => subject)).size, 5);
  for (const { subject, text } of messages) {
    assert.match(text, /\n\d{8}\n[^]*10/);
    assert.doesNotMatch(subject + text, /{{|mail\.|appName/);
  }
  assert.deepEqual(server.lines, []);
});

test('a token ends at sign-out or after 90 days unused, and no other does', async (t) => {
  const { server, leader } = await scene(t);
  const [idle, leaving] = [await server.signIn(), await server.signIn()];
  assert.equal((await leaving.delete('/auth/token', { 'content-type': 'application/json' })).status, 204);
  assertRefused(await leaving.get('/account'), 401, 'unauthorized');
  server.clock.advance(89 * DAY);
  await leader.ok.get('/account');
  server.clock.advance(DAY);
  assertRefused(await idle.get('/account'), 401, 'unauthorized');
  assert.equal((await leader.ok.get('/account')).plan, 'free');
});

test('only the language of an account can be changed', async (t) => {
  const { server, leader } = await scene(t, { env: { STORE: 'local' } });
  server.clock.freeze();
  const { body, headers } = await leader.patch('/account', { language: 'ja', plan: 'standard', email: ANN });
  assert.deepEqual(body, { ...leader.account, language: 'ja', store: 'local' });
  assert.equal(Number(headers.get('x-server-time')), server.clock.now());
  assertRefused(await leader.patch('/account', { language: 'fr' }), 400, 'invalid', { language: 'invalid' });
});

test('deleting an account takes its groups with it, and leaves the groups that it helped with', async (t) => {
  const { server, leader, group } = await scene(t);
  const [al, duplicate] = [await leader.addMember(group, 'Al'), await leader.addMember(group, 'Alfred')];
  await leader.mark(await leader.addSession(group), al);
  await leader.ok.post(`/members/${duplicate.id}/merge`, { intoId: al.id });
  const ann = await server.signIn(ANN);
  const anns = await ann.addGroup();
  await ann.ok.post(`/groups/${anns.id}/admins`, { email: leader.account.email });
  await leader.ok.post(`/groups/${group.id}/admins`, { email: ANN });
  const session = await leader.addSession(anns);
  await leader.mark(session, await leader.addMember(anns, 'Bea'));

  assert.equal((await leader.delete('/account')).status, 204);
  assertRefused(await leader.get('/account'), 401, 'unauthorized');
  assert.deepEqual(
    (await ann.ok.get('/groups')).map(({ id }) => id),
    [anns.id],
  );
  assert.deepEqual(await ann.ok.get(`/groups/${anns.id}/admins`), []);
  assert.equal((await ann.liveList(session)).attendees.length, 1);
  await server.app.sweeper.sweep();
  assert.doesNotMatch(JSON.stringify(await storedRows(server)), new RegExp(`${group.id}|${al.id}`));
});
