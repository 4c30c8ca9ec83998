// The acceptance checks about the trial, the purchase and the language, through the screens.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../domain/time.js';
import { leaderTests } from '../support/leader.js';

const setUp = leaderTests();

async function createGroup(app, name) {
  await app.tap('New group');
  await app.fill('Group name', name);
  await app.tap('Save');
  await app.role('heading', name).waitFor();
  await app.tap('Back');
}

test('1. Trial start: a new email has 30 days, and can make a second group', async (t) => {
  const { open } = await setUp(t);
  const app = await open('/', { email: 'newcomer@example.org' });
  await app.tap('Settings', 'tab');
  await app.sees('Trial: 30 days left');

  await app.tap('Groups', 'tab');
  await createGroup(app, 'Choir');
  await createGroup(app, 'Chess Club');
  await app.page.reload();
  await app.sees('Choir');
  await app.sees('Chess Club');
  await app.lacks('Read-only');
});

test('9. Trial expiry: the second group is read-only, and Purchase is offered', async (t) => {
  const { server, open } = await setUp(t);
  const app = await open();
  await createGroup(app, 'Choir');
  await createGroup(app, 'Chess Club');
  server.clock.advance(31 * DAY);
  await app.page.reload();

  await app.tap(/Chess Club.*Read-only/);
  await app.sees('This group is read-only');
  await app.lacks('New session');
  await app.tap('Purchase Standard');
  await app.sees('Unlimited groups and members');
  await app.tap('Close');
  await app.tap('Back');

  await app.tap(/Choir/);
  await app.sees('New session');
  await app.lacks('This group is read-only');
  await app.tap('Back');
  await app.tap('Settings', 'tab');
  await app.sees('Free');
});

test('10. Purchase (local store): Buy gives Standard, and Restore brings it back after a reinstall', async (t) => {
  const { server, api, open } = await setUp(t, { env: { STORE: 'local' } });
  await api.addGroup();
  await api.addGroup({ name: 'Chess Club' });
  server.clock.advance(31 * DAY);

  const app = await open();
  await app.tap(/Chess Club/);
  await app.tap('Purchase Standard');
  await app.sees('Test store');
  await app.tap('Buy (test)');
  await app.sees('You have Standard');
  await app.tap('Done');
  await app.sees('New session');
  await app.tap('Back');
  await app.tap('Settings', 'tab');
  await app.sees('Standard');

  // The plan would come back by signing in alone, so it is taken away to leave Restore something to do.
  await server.app.write(api.account.id, (tx) => tx.updateTable('accounts').set({ plan: 'free' }).execute());
  const reinstalled = await open('/settings');
  await reinstalled.sees('Free');
  await reinstalled.tap('Restore purchases (test)');
  await reinstalled.sees('Standard');
  assert.equal((await api.ok.get('/account')).plan, 'standard');
});

test('11. Language: Japanese changes every label at once, and is kept after a restart', async (t) => {
  const { server, api, open } = await setUp(t);
  await api.addGroup({ name: '聖歌隊' });
  const app = await open();
  async function assertNoEnglish() {
    const shown = await app.page.getByRole('main').innerText();
    assert.deepEqual(shown.replace(/English|QR|Wi-Fi|UTC|\S+@\S+/g, '').match(/[A-Za-z]{2,}/g), null);
  }

  await app.tap('Settings', 'tab');
  await app.tap(/^Language/);
  await app.tap('日本語', 'radio');
  await app.sees('言語');
  await assertNoEnglish();
  await app.tap('戻る');
  await app.sees('トライアル：残り 30 日');
  await assertNoEnglish();
  await app.tap('グループ', 'tab');
  await app.tap(/聖歌隊/);
  for (const tab of ['セッション', 'メンバー', 'レポート', '設定']) {
    await app.tap(tab, 'tab');
    await assertNoEnglish();
  }

  await app.page.close();
  const restarted = await app.context.newPage();
  await restarted.goto(server.url);
  await restarted.getByRole('heading', { name: 'グループ' }).waitFor();
  assert.equal((await api.ok.get('/account')).language, 'ja');
});
