// What a leader does while people arrive.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { becomes } from '../support/becomes.js';
import { meeting } from '../support/leader-scene.js';
import { leaderTests, scanQrCode } from '../support/leader.js';

const setUp = leaderTests();

async function atTheDoor(t, names, options) {
  const scene = await setUp(t);
  const made = await meeting(scene, names);
  const app = await scene.open('/', options);
  await app.tap('Show QR');
  return { ...scene, ...made, app };
}

test('today’s code is one tap away, and arrivals list newest first, as text', async (t) => {
  const { app, session, scan } = await atTheDoor(t, ['Dana'], {
    colorScheme: 'dark',
    viewport: { width: 320, height: 568 },
  });
  assert.equal(await scanQrCode(app), session.checkInUrl);
  await app.sees('This code works only on this network.');
  await scan('Dana');
  await app.sees('Dana');
  await scan('<b>Al</b>');
  await app.sees('1 new');
  const rows = await app.role('button', /By QR$/).allInnerTexts();
  assert.deepEqual(
    rows.map((row) => row.split('\n')[0]),
    ['<b>Al</b>', 'Dana'],
  );
});

test('the full screen has the code, the count and the waiting banner, and no names', async (t) => {
  const { app, api, session, scan } = await atTheDoor(t, [], {
    viewport: { width: 1280, height: 720 },
    deviceScaleFactor: 1,
  });
  await app.tap('Full screen');
  await app.role('heading', 'Choir').waitFor();
  for (let guest = 1; guest <= 10; guest += 1) await scan(`Guest ${guest}`);
  assert.equal((await scan('Guest 11')).status, 429);
  await app.sees('People are waiting to check in');
  assert.equal(await scanQrCode(app), session.checkInUrl);

  await app.tap('Let everyone in');
  await app.lacks('People are waiting to check in');
  assert.equal((await scan('Guest 11')).status, 200);
  await app.role('status', '11 checked in').waitFor();
  assert.equal(await app.text(/Guest/).count(), 0);

  await app.tap('Close');
  await app.tap('Back');
  await app.tap(/^Choir/);
  await app.tap('Settings', 'tab');
  await app.tap('Shared Wi-Fi', 'switch');
  await becomes(async () => (await api.ok.get('/groups'))[0].sharedWifi, false);
});

test('an orange attendee can be merged into a member, likely matches first', async (t) => {
  const { app, scan, present, rosterNames } = await atTheDoor(t, ['Abe Stone', 'Jonathan Lee']);
  await scan('Jon Lee');
  await app.tap(/^Jon Lee New/);
  await app.tap('This is an existing member');
  await app.sees('Likely matches');
  assert.deepEqual(await app.text(/^(Abe Stone|Jonathan Lee)$/).allInnerTexts(), ['Jonathan Lee', 'Abe Stone']);
  await app.tap('Jonathan Lee');
  await app.tap('Merge');
  await app.role('button', /^Jonathan Lee \d.*By QR$/).waitFor();
  assert.deepEqual([await present(), await rosterNames()], [['Jonathan Lee'], ['Abe Stone', 'Jonathan Lee']]);
});

test('a joke entry is removed with its visitor, and Undo brings both back', async (t) => {
  const { app, scan, present, rosterNames } = await atTheDoor(t);
  const both = async () => [...(await present()), ...(await rosterNames())];
  await scan('Santa');
  await app.tap(/^Santa New/);
  await app.tap('Remove check-in and visitor');
  await becomes(both, []);
  await app.tap('Undo');
  await becomes(both, ['Santa', 'Santa']);
  await app.role('button', /^Santa New/).waitFor();
});

test('visitors become regulars one by one, or all at once', async (t) => {
  const { app, scan, roster } = await atTheDoor(t);
  const visitors = async () => (await roster()).filter(({ isNewVisitor }) => isNewVisitor).length;
  for (const name of ['Ann', 'Bo', 'Cy']) await scan(name);
  await app.sees('3 new');
  await app.tap(/^Ann New/);
  await app.tap('Mark as regular');
  await becomes(visitors, 2);
  await app.tap('Mark all 2 visitors as regular');
  await app.lacks('New');
  await becomes(visitors, 0);
});

test('Mark manually searches 300 members, counts along, and adds a walk-in', async (t) => {
  const { app, api, group, present } = await atTheDoor(t, ['José Ruiz']);
  const members = Array.from({ length: 299 }, (_, index) => ({ id: crypto.randomUUID(), name: `Alto ${index}` }));
  await api.ok.post(`/groups/${group.id}/members/batch`, { members });
  await app.tap('Mark manually');
  await app.sees('0 of 300 present');
  assert.ok((await app.role('checkbox').count()) < 100, 'the list is virtualized');

  await app.fill('Search or add a name', 'jose');
  await app.role('checkbox', 'José Ruiz').press('Space');
  await app.sees('1 of 300 present');
  await app.fill('Search or add a name', ' Walter Pike ');
  await app.tap('Add “Walter Pike” as a new visitor');
  await app.sees('2 of 301 present');
  await becomes(present, ['José Ruiz', 'Walter Pike']);
});

test('a search keeps its matches for a family, and the next name is typed straight over it', async (t) => {
  const { app, present } = await atTheDoor(t, ['Ann Lee', 'Bo Lee', 'Cy Park', 'Di Ross']);
  await app.tap('Mark manually');
  await app.fill('Search or add a name', 'lee');
  await app.tap('Ann Lee', 'checkbox');
  await app.lacks('Cy Park');
  await app.tap('Bo Lee', 'checkbox');
  await app.page.keyboard.type('park');
  await app.tap('Cy Park', 'checkbox');
  await becomes(present, ['Ann Lee', 'Bo Lee', 'Cy Park']);

  await app.tap('Clear');
  await app.page.keyboard.type('di');
  assert.equal(await app.field('Search or add a name').inputValue(), 'di');
});

test('a visitor who scans during Mark manually moves no row', async (t) => {
  const { app, api, group, scan } = await atTheDoor(t, ['Bo']);
  await api.addMember(group, 'Cy');
  await app.tap('Mark manually');
  await app.sees('0 of 2 present');
  await scan('Ann');
  await app.sees('1 of 3 present');
  assert.deepEqual(await app.text(/^(Ann|Bo|Cy)$/).allInnerTexts(), ['Bo', 'Cy', 'Ann']);
});
