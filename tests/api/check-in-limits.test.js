// The limits on submissions and suggestions from one address.
import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { MINUTE } from '../../domain/time.js';
import { doorScene } from '../support/door-scene.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(() => server.close());
beforeEach(() => server.clock.freeze('2027-03-26T19:00Z'));

const HALL = { from: '127.3.0.1' };

async function countStatuses(times, send) {
  const counts = {};
  for (const { status } of await Promise.all(Array.from({ length: times }, (_, n) => send(n)))) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

const crowd = (door, size, family = 'Guest') => countStatuses(size, (n) => door.scan({ name: `${family} ${n}` }, HALL));

test('of 25 people on one Wi-Fi ten pass each minute, and the leader is told', async () => {
  const door = await doorScene(server);
  const isWaiting = async () => (await door.leader.liveList(door.session)).waiting;
  assert.equal(await isWaiting(), false);
  assert.deepEqual(await crowd(door, 25), { 200: 10, 429: 15 });
  assert.equal(await isWaiting(), true);
  server.clock.advance(MINUTE);
  assert.deepEqual(await crowd(door, 15, 'Later'), { 200: 10, 429: 5 });
  server.clock.advance(MINUTE);
  assert.deepEqual(await crowd(door, 5, 'Last'), { 200: 5 });
  assert.deepEqual([await isWaiting(), (await door.directory()).length], [false, 25]);
});

test('being turned away uses up nothing, and says how long to wait', async () => {
  const door = await doorScene(server);
  await crowd(door, 10);
  server.clock.advance(45_000);
  assert.deepEqual(await crowd(door, 30, 'Eager'), { 429: 30 });
  for (const { status, headers } of [
    await door.scan({ name: 'Ann' }, HALL),
    await door.submit({ name: 'Ann' }, HALL),
  ]) {
    assert.deepEqual([status, headers['retry-after']], [429, '15']);
  }
  server.clock.advance(15_000);
  assert.deepEqual(await crowd(door, 10, 'Eager'), { 200: 10 });
});

test('the limit is for one address at one session, and a forwarded address is not believed', async () => {
  const door = await doorScene(server);
  await crowd(door, 10);
  assert.equal(
    (await door.scan({ name: 'Ann' }, { ...HALL, headers: { 'x-forwarded-for': '127.3.0.2' } })).status,
    429,
  );
  assert.equal((await door.scan({ name: 'Ann' })).status, 200);
  assert.equal((await (await door.anotherDoor()).scan({ name: 'Ann' }, HALL)).status, 200);
});

test('wrong codes and unknown links count, and "too many" comes before both', async () => {
  const door = await doorScene(server);
  assert.deepEqual(await countStatuses(11, () => door.scan({ code: 'WRONG2' }, HALL)), { 403: 10, 429: 1 });
  assert.deepEqual(await countStatuses(11, () => door.scan({ token: 'x'.repeat(22) }, HALL)), { 404: 10, 429: 1 });
});

test('opening the page and switching its language are not submissions', async () => {
  const door = await doorScene(server);
  await countStatuses(11, () => door.open(undefined, HALL));
  assert.deepEqual(await countStatuses(11, () => door.submit({ name: 'Ann', switchTo: 'ja' }, HALL)), { 200: 11 });
  assert.deepEqual(await door.present(), []);
  assert.deepEqual(await crowd(door, 10), { 200: 10 });
});

test('shared Wi-Fi raises the limit to 300 at once', async () => {
  const door = await doorScene(server);
  await crowd(door, 11);
  await door.leader.ok.patch(`/groups/${door.group.id}`, { sharedWifi: true });
  assert.deepEqual(await crowd(door, 291, 'More'), { 200: 290, 429: 1 });
});

test('suggestions have a limit of their own, which stops no check-in', async () => {
  const door = await doorScene(server);
  assert.deepEqual(await countStatuses(301, () => door.suggest({ q: 'an' }, HALL)), { 200: 300, 429: 1 });
  assert.equal((await door.leader.liveList(door.session)).waiting, false);
  assert.equal((await door.scan({ name: 'Ann' }, HALL)).status, 200);
  await door.leader.ok.patch(`/groups/${door.group.id}`, { sharedWifi: true });
  assert.equal((await door.suggest({ q: 'an' }, HALL)).status, 200);
});
