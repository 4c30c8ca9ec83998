// Histories that other attendance software has counted wrongly.
import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { wholePercent } from '../../domain/reports/percent.js';
import { HOUR, MINUTE } from '../../domain/time.js';
import { numberedNames, reportScene } from '../support/report-scene.js';
import { startServer } from '../support/server.js';

const NOW = '2027-03-26T19:00:00.000Z';
const server = await startServer();
after(() => server.close());
beforeEach(() => server.clock.freeze(NOW));

const fraction = ({ attended, eligible, rate }) => `${attended} of ${eligible}, ${wholePercent(rate)}%`;

test('a visitor who first scans ten minutes after the start has 1 of 1 when the session closes', async () => {
  const { sessionAt, scan, rateOf } = await reportScene(server);
  const session = await sessionAt(NOW);
  server.clock.advance(10 * MINUTE);
  const visitor = await scan(session, 'Sofia');
  assert.equal((await rateOf(visitor)).rate, null);
  server.clock.advance(4 * HOUR);
  assert.equal(fraction(await rateOf(visitor)), '1 of 1, 100%');
});

test('attending both closed sessions and the one still open is 2 of 2', async () => {
  const { weekly, regulars, tick, rateOf } = await reportScene(server);
  const [ann] = await regulars(['Ann']);
  await tick(await weekly('2027-03-12T19:00Z', 3), [ann]);
  assert.equal(fraction(await rateOf(ann)), '2 of 2, 100%');
});

test('3 of 4 becomes 3 of 3 when the missed session did not meet, and back when that is undone', async () => {
  const { leader, weekly, regulars, tick, rateOf } = await reportScene(server);
  const [ann] = await regulars(['Ann']);
  const [missed, ...others] = await weekly('2027-02-05T19:00Z', 4);
  await tick(others, [ann]);
  await leader.ok.patch(`/sessions/${missed.id}`, { cancelled: true });
  assert.equal(fraction(await rateOf(ann)), '3 of 3, 100%');
  await leader.ok.patch(`/sessions/${missed.id}`, { cancelled: false });
  assert.equal(fraction(await rateOf(ann)), '3 of 4, 75%');
});

test('20 members added today and four old sheets: the last three are 75%, and 8 ticks are 40%', async () => {
  const { leader, group, weekly, regulars, tick, rateOf, trendOf } = await reportScene(server);
  const members = await regulars(numberedNames(20), { memberSince: undefined });
  const [first, ...lastThree] = await weekly('2027-01-29T19:00Z', 4);
  await leader.ok.patch(`/groups/${group.id}/members`, {
    ids: members.map(({ id }) => id),
    memberSince: first.startsAt,
  });
  await tick([first], members.slice(1, 9));
  await tick(lastThree, [members[0]]);
  assert.equal(fraction(await rateOf(members[0])), '3 of 4, 75%');
  assert.equal((await trendOf('2027-01')).averageRate, 0.4);
});

test('a newcomer ticked on an old session by mistake is 1 of 1 again once unticked', async () => {
  const { leader, weekly, regulars, rateOf } = await reportScene(server);
  const sessions = await weekly('2027-02-26T19:00Z', 4);
  const [newcomer] = await regulars(['Nina'], { memberSince: sessions[3].startsAt });
  await leader.mark(sessions[3], newcomer);
  await leader.mark(sessions[0], newcomer);
  assert.equal(fraction(await rateOf(newcomer)), '2 of 4, 50%');
  await leader.mark(sessions[0], newcomer, { removed: true });
  assert.equal(fraction(await rateOf(newcomer)), '1 of 1, 100%');
});

test('199 of 200 is 99%, ranked below 1 of 1', async () => {
  const { weekly, regulars, tick, read } = await reportScene(server);
  const sessions = await weekly('2023-01-06T19:00Z', 200);
  await tick(sessions.slice(1), await regulars(['Ann']));
  await tick(sessions.slice(-1), await regulars(['Zoe'], { memberSince: NOW }));
  const ranking = (await read('rate')).rows.map((row) => `${row.rank}. ${row.name} ${fraction(row)}`);
  assert.deepEqual(ranking, ['1. Zoe 1 of 1, 100%', '2. Ann 199 of 200, 99%']);
});

test('10 of 20 and then 36 of 40 in one month are a bar of 46 and a line at 70%', async () => {
  const { weekly, regulars, tick, trendOf } = await reportScene(server);
  const [first, second] = await weekly('2027-03-05T19:00Z', 2);
  const founders = await regulars(numberedNames(20));
  const joiners = await regulars(numberedNames(20, 'Joiner'), { memberSince: '2027-03-08T00:00:00Z' });
  await tick([first], founders.slice(10));
  await tick([second], [...founders, ...joiners].slice(4));
  assert.deepEqual(await trendOf('2027-03'), { month: '2027-03', total: 46, averageRate: 0.7, sessionCount: 2 });
});

test("deleting a member in May leaves March's bar, line and column totals", async () => {
  server.clock.freeze('2027-05-10T12:00Z');
  const { leader, weekly, regulars, tick, read, rateOf, trendOf } = await reportScene(server);
  const [ann, bob] = await regulars(['Ann', 'Bob']);
  const sessions = await weekly('2027-03-05T19:00Z', 2);
  await tick(sessions, [ann]);
  await tick([sessions[0]], [bob]);
  await leader.ok.delete(`/members/${bob.id}`);

  assert.deepEqual(await trendOf('2027-03'), { month: '2027-03', total: 3, averageRate: 0.75, sessionCount: 2 });
  const march = await read('detail?month=2027-03');
  assert.deepEqual(
    march.sessions.map(({ total }) => total),
    [2, 1],
  );
  assert.deepEqual(
    march.rows.map(({ deleted }) => deleted),
    [false, true],
  );
  assert.equal((await read('detail?month=2027-04')).rows.length, 1);
  assert.equal(await rateOf(bob), undefined);
});

test('Jon Lee merged into Jonathan Lee is one member at 3 of 3, and their shared week counts once', async () => {
  const { leader, weekly, regulars, tick, read, trendOf } = await reportScene(server);
  const [jon, jonathan] = await regulars(['Jon Lee', 'Jonathan Lee']);
  const [one, two, three] = await weekly('2027-03-05T19:00Z', 3);
  await tick([one, three], [jon]);
  await tick([two, three], [jonathan]);
  assert.equal((await trendOf('2027-03')).total, 4);
  await leader.ok.post(`/members/${jon.id}/merge`, { intoId: jonathan.id });

  assert.deepEqual(
    (await read('rate')).rows.map((row) => `${row.name} ${fraction(row)}`),
    ['Jonathan Lee 3 of 3, 100%'],
  );
  assert.deepEqual(await trendOf('2027-03'), { month: '2027-03', total: 3, averageRate: 1, sessionCount: 3 });
});

test("January 31 at 19:00 in Los Angeles is in January's reports", async () => {
  const { sessionAt, regulars, tick, read, trendOf } = await reportScene(server, { timeZone: 'America/Los_Angeles' });
  await tick([await sessionAt('2027-01-31T19:00-08:00')], await regulars(['Ann']));
  assert.equal((await read('detail?month=2027-01')).sessions.length, 1);
  assert.equal((await read('detail?month=2027-02')).sessions.length, 0);
  assert.equal((await trendOf('2027-01')).total, 1);
  assert.deepEqual(await trendOf('2027-02'), { month: '2027-02', total: 0, averageRate: null, sessionCount: 0 });
  assert.equal((await read('rate?from=2027-01')).rows[0].eligible, 1);
  assert.equal((await read('rate?from=2027-02')).rows[0].eligible, 0);
});
