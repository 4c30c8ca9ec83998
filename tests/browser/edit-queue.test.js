// Bad Wi-Fi: edits made offline, lost replies, refusals and expired sign-ins.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../domain/time.js';
import { becomes } from '../support/becomes.js';
import { meeting } from '../support/leader-scene.js';
import { leaderTests, scanQrCode, signInOnScreen } from '../support/leader.js';

const setUp = leaderTests();

async function marking(t, names) {
  const scene = await setUp(t);
  const made = await meeting(scene, names);
  const app = await scene.open(`${made.sessionPath}/mark`);
  await app.role('checkbox', names[0]).waitFor();
  return { ...scene, ...made, app };
}

async function addWalkIn(app, name) {
  await app.fill('Search or add a name', name);
  await app.tap(`Add “${name}” as a new visitor`);
}

const stored = (app) => app.page.evaluate(() => JSON.stringify(localStorage));

test('twelve ticks offline outlive a killed app and an expired sign-in', async (t) => {
  const names = [...'ABCDEFGHIJKL'].map((initial) => `Singer ${initial}`);
  const { server, app, session, sessionPath } = await marking(t, names);
  await app.context.setOffline(true);
  for (const name of names) await app.tap(name, 'checkbox');
  await app.sees('12 changes are saved here and will be sent.');

  await app.page.goto('about:blank');
  server.clock.advance(91 * DAY);
  await app.context.setOffline(false);
  await app.page.goto(server.url + sessionPath);
  await app.sees(/Your sign-in has expired/);
  await signInOnScreen(app, server);

  const api = await server.signIn();
  await becomes(async () => (await api.liveList(session)).attendees.length, 12);
  await app.role('status', '12 checked in').waitFor();
});

test('one account’s waiting edits are never sent or shown for another', async (t) => {
  const { server, app } = await marking(t, ['Dana']);
  await app.context.setOffline(true);
  await app.tap('Dana', 'checkbox');
  server.clock.advance(91 * DAY);
  await app.context.setOffline(false);
  await app.sees(/Your sign-in has expired/);
  const marks = server.interfere({ method: 'PUT', path: '/attendance', delay: 1 });
  await signInOnScreen(app, server, 'other@example.org');
  await app.tap('Groups');
  await app.sees('Create your first group');
  assert.equal(marks.hits, 0);
  assert.match(await stored(app), /queue/);
});

test('opened on Groups only, the app has the roster and the QR code with no signal', async (t) => {
  const scene = await setUp(t);
  const { session } = await meeting(scene, ['Dana']);
  const app = await scene.open();
  for (const part of ['Dana', '/sessions']) await becomes(async () => (await stored(app)).includes(part), true);

  await app.context.route(/\/(groups|sessions|account)/, (route) => route.abort());
  await app.page.reload();
  await app.tap('Show QR');
  assert.equal(await scanQrCode(app), session.checkInUrl);
  await app.tap('Mark manually');
  await app.role('checkbox', 'Dana').waitFor();
});

test('an untick made offline loses to another admin’s later tick', async (t) => {
  const { server, api, app, session, members, present } = await marking(t, ['Dana']);
  await api.mark(session, members.Dana);
  await app.sees('1 of 1 present');
  await app.context.setOffline(true);
  await app.tap('Dana', 'checkbox');
  await app.sees('0 of 1 present');

  server.clock.advance(5 * MINUTE);
  await api.mark(session, members.Dana);
  server.clock.advance(5 * MINUTE);
  await app.context.setOffline(false);
  await becomes(async () => (await stored(app)).includes('queue'), false);
  await app.sees('1 of 1 present');
  assert.deepEqual(await present(), ['Dana']);
});

test('a device ten minutes slow can untick someone who has just scanned', async (t) => {
  const { app, scan, present } = await marking(t, ['Dana']);
  await app.page.clock.setSystemTime(Date.now() - 10 * MINUTE);
  await scan('Dana');
  await app.sees('1 of 1 present');
  await app.tap('Dana', 'checkbox');
  await becomes(present, []);
});

test('a duplicate deleted offline while another admin merges it leaves the member', async (t) => {
  const scene = await setUp(t);
  const { groupPath, members, rosterNames } = await meeting(scene, ['Jon Lee', 'Jonathan Lee']);
  const app = await scene.open(`${groupPath}?tab=members`);
  await app.tap('Jon Lee');
  await app.context.setOffline(true);
  await app.tap('Edit');
  await app.tap('Delete member');
  await app.tap('Delete');
  await app.sees('1 change is saved here and will be sent.');

  await scene.api.ok.post(`/members/${members['Jon Lee'].id}/merge`, { intoId: members['Jonathan Lee'].id });
  await app.context.setOffline(false);
  await becomes(async () => (await stored(app)).includes('queue'), false);
  assert.deepEqual(await rosterNames(), ['Jonathan Lee']);
  await app.sees('Jonathan Lee');
});

test('a walk-in added offline is one member, present, though the first reply is lost', async (t) => {
  const { server, app, present, rosterNames } = await marking(t, ['Dana']);
  await app.context.setOffline(true);
  await addWalkIn(app, 'Walter');
  await app.sees('1 of 2 present');

  const lost = server.interfere({ method: 'POST', path: /members$/, loseReply: true });
  await app.context.setOffline(false);
  await becomes(() => lost.hits > 1, true);
  lost.stop();
  await becomes(present, ['Walter']);
  assert.deepEqual(await rosterNames(), ['Dana', 'Walter']);
});

test('a refused edit holds up only what depends on it, until Retry', async (t) => {
  const { server, app, present } = await marking(t, ['Dana']);
  const failing = server.interfere({ method: 'POST', path: /members$/, fail: true });
  await addWalkIn(app, 'Walter');
  await app.sees('1 change wasn’t saved');
  await app.tap('Dana', 'checkbox');
  await becomes(present, ['Dana']);

  failing.stop();
  await app.tap('Retry');
  await becomes(present, ['Dana', 'Walter']);
  await app.lacks('1 change wasn’t saved');
});

test('Discard drops a refused edit with what depends on it', async (t) => {
  const { server, app } = await marking(t, ['Dana']);
  server.interfere({ method: 'POST', path: /members$/, refuse: { status: 403, error: 'plan_required' } });
  await addWalkIn(app, 'Walter');
  await app.sees(/New member: Walter\sThe Free plan doesn’t include this/);
  await app.tap('Discard');
  await app.sees('This also discards 1 change that depends on it.');
  await app.tap('Discard');
  await app.sees('0 of 1 present');
  assert.doesNotMatch(await stored(app), /Walter/);
});

for (const [whose, status] of Object.entries({ 'a Wi-Fi portal’s': 200, 'a proxy’s': 502 })) {
  test(`a tick answered with ${whose} ${status} waits, and then syncs by itself`, async (t) => {
    const { app, present } = await marking(t, ['Dana']);
    await app.context.route('**/*', (route) => route.fulfill({ status, contentType: 'text/html', body: 'Not yet' }));
    await app.tap('Dana', 'checkbox');
    await app.sees('Will sync');
    await app.context.unrouteAll();
    await becomes(present, ['Dana']);
  });
}

test('a session made offline gets its QR code when it has synced, and polling pauses meanwhile', async (t) => {
  const scene = await setUp(t);
  const { groupPath, sessions } = await meeting(scene);
  const app = await scene.open(groupPath);
  await app.sees('Rehearsal');
  await app.page.waitForLoadState('networkidle');
  await app.context.setOffline(true);
  const asked = [];
  app.page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  await app.tap(/^Rehearsal/);
  await becomes(() => asked.filter((path) => path === '/account').length > 1, true);
  assert.deepEqual(
    asked.filter((path) => path.includes('attendance')),
    [],
  );

  await app.tap('Back');
  await app.tap('New session');
  await app.tap('Save');
  await app.sees('The QR code appears once this session has reached the server.');
  await app.context.setOffline(false);
  const link = await scanQrCode(app);
  assert.equal((await sessions()).filter(({ checkInUrl }) => checkInUrl === link).length, 1);
});

test('a slow save spins, a failed one offers Retry, and an expired sign-in comes back to the draft', async (t) => {
  const { server, open } = await setUp(t);
  const app = await open();
  await app.tap('New group');
  await app.fill('Group name', 'Riverside Choir');
  await app.page.reload();
  assert.equal(await app.field('Group name').inputValue(), 'Riverside Choir');

  const spun = app.role('progressbar', 'Loading').waitFor();
  const failing = server.interfere({ method: 'POST', path: '/groups', delay: spun, fail: true });
  await app.tap('Save');
  await app.sees('Something went wrong. Please try again.');
  failing.stop();

  server.clock.advance(91 * DAY);
  await app.tap('Retry');
  await signInOnScreen(app, server);
  assert.equal(await app.field('Group name').inputValue(), 'Riverside Choir');
  await app.tap('Save');
  await app.role('heading', 'Riverside Choir').waitFor();
});
