// The Settings tab and the screens behind it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { leaderTests } from '../support/leader.js';

const setUp = leaderTests();
const LOCAL_STORE = { env: { STORE: 'local' } };

const storedText = (app) => app.page.evaluate(() => JSON.stringify({ ...localStorage }));
const hasBackground = (app, color) =>
  app.page.waitForFunction((wanted) => document.documentElement.style.backgroundColor === wanted, color);

test('a chosen appearance applies at once and is kept', async (t) => {
  const app = await (await setUp(t)).open('/settings');
  await app.tap(/^Appearance/);
  await app.tap('Dark', 'radio');
  await hasBackground(app, 'rgb(0, 0, 0)');
  await app.page.reload();
  assert.equal(await app.role('radio', 'Dark').isChecked(), true);
  await app.tap('Same as device', 'radio');
  await hasBackground(app, 'rgb(249, 249, 249)');
});

test('a language chosen offline reaches the account on reconnecting', async (t) => {
  const { api, open } = await setUp(t);
  const app = await open('/language');
  await app.sees('한국어');
  await app.context.setOffline(true);
  await app.tap('한국어', 'radio');
  await app.sees('언어');
  const told = app.page.waitForResponse((response) => response.request().method() === 'PATCH');
  await app.context.setOffline(false);
  await told;
  assert.equal((await api.ok.get('/account')).language, 'ko');
});

test('Privacy opens without signing in, and says how to delete an account', async (t) => {
  const { server, profile } = await setUp(t);
  const app = await profile();
  await app.page.goto(`${server.url}/privacy`);
  await app.sees('Deleting your account');
  await app.tap('Back');
  await app.sees('Send code');
});

test('signing out asks only when edits wait, and leaves nothing of the account on the device', async (t) => {
  const { api, open } = await setUp(t);
  const group = await api.addGroup();
  const idle = await open('/settings');
  await idle.tap(/^Sign out/);
  await idle.sees('Send code');

  const app = await open(`/group/${group.id}?tab=members`);
  await app.sees('No members yet');
  await app.context.setOffline(true);
  await app.tap('Add member');
  await app.fill('Name', 'Ana Silva');
  await app.tap('Save');
  await app.sees('Will sync');
  await app.tap('Back');
  await app.sees('Groups');
  await app.tap('Settings', 'tab');
  await app.tap(/^Sign out/);
  await app.sees('1 change hasn’t been sent yet');
  await app.tap('Cancel');
  assert.match(await storedText(app), /Ana Silva/);

  await app.tap(/^Sign out/);
  await app.tap('Discard and sign out');
  await app.sees('Send code');
  assert.doesNotMatch(await storedText(app), /Ana Silva|Choir|leader@|token/);
});

test('deleting the account names its groups first, and then takes them too', async (t) => {
  const { server, api, open } = await setUp(t);
  await api.addGroup();
  const app = await open();
  await app.sees('Choir');
  await app.tap('Settings', 'tab');
  await app.tap('Delete account');
  await app.sees(/• Choir/);
  await app.tap('Cancel');
  assert.equal((await api.get('/account')).status, 200);

  await app.tap('Delete account');
  await app.tap('Delete');
  await app.sees('Send code');
  assert.equal((await api.get('/account')).status, 401);
  assert.deepEqual(await (await server.signIn()).ok.get('/groups'), []);
});

test('with no store connected, Purchase and Restore say so and change nothing', async (t) => {
  const { api, open } = await setUp(t);
  const app = await open('/purchase');
  await app.sees('No store is connected');
  assert.equal(await app.role('button', /Buy|Restore/).count(), 0);
  await app.tap('Close');
  await app.lacks('No store is connected');
  await app.tap('Restore purchases');
  await app.sees('No store is connected');
  assert.equal((await api.ok.get('/account')).plan, 'trial');
});

test('a purchase that is not verified leaves the plan alone, and Retry completes it', async (t) => {
  const { server, api, open } = await setUp(t, LOCAL_STORE);
  const app = await open('/purchase');
  server.interfere({ path: '/purchases', times: 1, refuse: { status: 503, error: 'store_unavailable' } });
  await app.tap('Buy (test)');
  await app.sees('The store can’t be reached. Your plan is unchanged.');
  assert.equal((await api.ok.get('/account')).plan, 'trial');

  let answer;
  server.interfere({ path: '/purchases', delay: new Promise((resolve) => (answer = resolve)) });
  await app.tap('Retry');
  await app.role('progressbar', 'Loading').waitFor();
  answer();
  await app.sees('You have Standard');
});

test('Restore gives nothing to an account that never bought', async (t) => {
  const { api, open } = await setUp(t, LOCAL_STORE);
  const app = await open('/purchase');
  await app.tap('Restore purchases (test)');
  await app.sees('The store has no purchase for this account.');
  assert.equal((await api.ok.get('/account')).plan, 'trial');
});
