// Who may read the reports, what they refuse, and that they keep up with edits.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { DAY } from '../../domain/time.js';
import { reportScene } from '../support/report-scene.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(() => server.close());
beforeEach(() => server.clock.freeze('2027-03-26T19:00Z'));

test('Free sees the Rate report only', async () => {
  const { leader, regulars, path } = await reportScene(server);
  const [ann] = await regulars(['Ann']);
  server.clock.advance(30 * DAY);
  assert.equal((await leader.get(path('rate'))).status, 200);
  for (const report of ['detail?month=2027-03', 'trend', `personal?memberId=${ann.id}`]) {
    const { status, body } = await leader.get(path(report));
    assert.deepEqual([status, body.error], [403, 'plan_required']);
  }
});

test('a bad month or member id is refused by name, and a blank period is all time', async () => {
  const { leader, path, read } = await reportScene(server);
  const refusals = {
    'rate?from=2027-13': { from: 'date' },
    'rate?from=2027-01&from=2027-02': { from: 'invalid' },
    'detail?month=March': { month: 'date' },
    detail: { month: 'required' },
    'personal?memberId=%00': { memberId: 'invalid' },
    personal: { memberId: 'required' },
  };
  for (const [report, fields] of Object.entries(refusals)) {
    const { status, body } = await leader.get(path(report));
    assert.deepEqual([status, body], [400, { error: 'invalid', fields }], report);
  }
  assert.deepEqual(await read('rate?from='), { rows: [] });
});

test("there is no Personal report for another group's member, nor an unknown, deleted or merged one", async () => {
  const { leader, regulars, path } = await reportScene(server);
  const [stranger] = await (await reportScene(server)).regulars(['Stranger']);
  const [ann, duplicate, gone] = await regulars(['Ann', 'Anne', 'Gone']);
  await leader.ok.post(`/members/${duplicate.id}/merge`, { intoId: ann.id });
  await leader.ok.delete(`/members/${gone.id}`);
  for (const id of [stranger.id, randomUUID(), duplicate.id, gone.id]) {
    assert.equal((await leader.get(path(`personal?memberId=${id}`))).status, 404);
  }
});

test("ties go by name in the account's language, and members with no session come last without a rank", async () => {
  const { leader, sessionAt, regulars, read } = await reportScene(server, { language: 'zh-Hans' });
  await sessionAt('2027-03-05T19:00Z');
  await regulars(['王明', '陳美玲', '李華']);
  await regulars(['丁一'], { memberSince: undefined });
  const ranking = async () => (await read('rate')).rows.map(({ rank, name }) => `${rank} ${name}`);
  assert.deepEqual(await ranking(), ['1 陳美玲', '2 李華', '3 王明', 'null 丁一']);
  await leader.ok.patch('/account', { language: 'zh-Hant' });
  assert.deepEqual(await ranking(), ['1 王明', '2 李華', '3 陳美玲', 'null 丁一']);
});

test('a session made again under a deleted one’s id does not inherit its attendees', async () => {
  const { leader, sessionAt, regulars, rateOf } = await reportScene(server);
  const [ann, bob] = await regulars(['Ann', 'Bob']);
  const session = await sessionAt('2027-03-05T19:00Z');
  await leader.mark(session, ann);
  assert.equal((await rateOf(ann)).attended, 1);
  await leader.mark(session, ann, { removed: true });
  await leader.ok.delete(`/sessions/${session.id}`);
  await leader.mark(await sessionAt(session.startsAt, { id: session.id }), bob);
  assert.deepEqual([(await rateOf(ann)).attended, (await rateOf(bob)).attended], [0, 1]);
});

test('members whose ids begin alike are told apart', async () => {
  const { leader, group, sessionAt, read } = await reportScene(server);
  const add = (name, last) => leader.addMember(group, name, { id: `00000000-0000-4000-8000-00000000000${last}` });
  const [, bob] = await Promise.all(['Ann', 'Bob', 'Cara'].map(add));
  await leader.mark(await sessionAt('2027-03-05T19:00Z'), bob);
  assert.deepEqual(
    (await read('detail?month=2027-03')).rows.map(({ total }) => total),
    [0, 1, 0],
  );
});

test('a merge while a long history is being read shows wholly or not at all', async () => {
  const { leader, weekly, regulars, tick, read } = await reportScene(server);
  const [ann, duplicate] = await regulars(['Ann', 'Anne']);
  await tick(await weekly('2021-01-01T19:00Z', 250), [duplicate]);
  const summary = async () => (await read('rate')).rows.map(({ name, attended }) => `${name} ${attended}`).join();
  const merge = () => leader.ok.post(`/members/${duplicate.id}/merge`, { intoId: ann.id });
  const [during] = await Promise.all([summary(), merge()]);
  assert.ok(['Anne 250,Ann 0', 'Ann 250'].includes(during), during);
  assert.equal(await summary(), 'Ann 250');
});
