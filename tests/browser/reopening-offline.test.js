// The service worker: reopening with no network, what it leaves alone, and a new build.
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { test } from 'node:test';
import { addServiceWorker } from '../../scripts/service-worker.js';
import { readSettings } from '../../server/settings.js';
import { HALL_HOST } from '../support/chromium.js';
import { leaderTests, scanQrCode } from '../support/leader.js';

const setUp = leaderTests();
const WITH_WORKER = { serviceWorkers: 'allow' };

const workerInCharge = (app) =>
  app.page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

test('opened once on Groups, the app reopens with no server and shows the QR code and the roster', async (t) => {
  const { server, api, open } = await setUp(t, { onDisk: true });
  const group = await api.addGroup();
  await api.addMember(group, 'Ana Silva');
  const session = await api.addSession(group);
  const app = await open('/', WITH_WORKER);
  await workerInCharge(app);
  await app.page.waitForFunction(() =>
    ['/members', '/sessions'].every((end) => Object.keys(localStorage).some((key) => key.endsWith(end))),
  );

  await server.stop();
  await (await app.context.newCDPSession(app.page)).send('Network.clearBrowserCache');
  await app.page.goto(`${server.url}/group/${group.id}/session/${session.id}`);
  await app.sees('You’re offline');
  assert.equal(await scanQrCode(app), session.checkInUrl);
  await app.tap('Mark manually');
  await app.tap('Ana Silva', 'checkbox');
  await app.sees('Will sync');

  await server.start();
  await app.lacks('You’re offline');
  await app.page.waitForFunction(() => !Object.keys(localStorage).some((key) => key.includes('/queue/')));
  assert.equal((await api.liveList(session)).attendees[0].name, 'Ana Silva');
});

test('the worker answers the app’s addresses, and never the API or the check-in page', async (t) => {
  const { server, api, open } = await setUp(t);
  const session = await api.addSession(await api.addGroup());
  const app = await open('/', WITH_WORKER);
  await workerInCharge(app);
  const fromWorker = async (path) => (await app.page.goto(server.url + path)).fromServiceWorker();

  const call = app.page.waitForResponse(`${server.url}/groups`);
  assert.equal(await fromWorker('/'), true);
  assert.equal((await call).fromServiceWorker(), false);
  for (const path of ['/settings', '/privacy', `/group/${session.groupId}?tab=members`])
    assert.equal(await fromWorker(path), true, path);
  for (const path of [`/c/${session.checkInToken}`, '/health', '/groups', '/purchases/verify'])
    assert.equal(await fromWorker(path), false, path);
});

test('the script and the fonts are downloaded once, over two visits and the worker’s own copy', async (t) => {
  const { server, profile } = await setUp(t);
  const asked = [];
  server.app.server.on('request', ({ url }) => /^\/(_expo|assets)\//.test(url) && asked.push(url));
  const app = await profile(WITH_WORKER);
  await app.page.goto(server.url);
  await workerInCharge(app);
  await app.page.reload();
  await app.sees('Send code');
  assert.ok(asked.length > 1);
  assert.deepEqual(asked, [...new Set(asked)]);
});

test('a new build is fetched at one opening and shown at the next', async (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'attendance-web-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const built = readSettings({ WEB_DIR: process.env.WEB_DIR }).webDir;
  cpSync(built, folder, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const { server, profile } = await setUp(t, { env: { WEB_DIR: folder } });
  const app = await profile(WITH_WORKER);
  await app.page.goto(server.url);
  await workerInCharge(app);

  writeFileSync(join(folder, 'index.html'), '<!doctype html><body><p>The next release</p></body>');
  await addServiceWorker(folder, resolve(import.meta.dirname, '../../app'));
  await app.page.addInitScript(() =>
    navigator.serviceWorker.addEventListener('controllerchange', () => (window.replaced = true)),
  );
  await app.page.reload();
  await app.page.waitForFunction(() => window.replaced);
  await app.sees('Send code');
  await app.page.reload();
  await app.sees('The next release');
});

test('plain http has no worker, and the app runs without one', async (t) => {
  const { server, open } = await setUp(t);
  const app = await open('/', { ...WITH_WORKER, origin: `http://${HALL_HOST}:${server.port}` });
  await app.sees('Create your first group');
  assert.equal(await app.page.evaluate(() => 'serviceWorker' in navigator), false);
});
