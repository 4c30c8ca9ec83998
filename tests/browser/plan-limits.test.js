// What the screens say as the trial runs out, and on Free.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../domain/time.js';
import { leaderTests } from '../support/leader.js';

const setUp = leaderTests();

test('in the trial’s last week, Groups says what will lock', async (t) => {
  const { server, api, open } = await setUp(t);
  await api.addGroup();
  server.clock.advance(22.5 * DAY);
  const app = await open();
  await app.sees('Choir');
  await app.lacks(/Your trial ends/);

  server.clock.advance(7 * DAY);
  await app.page.reload();
  await app.sees('Your trial ends in 1 day');
  await app.tap('Settings', 'tab');
  await app.sees('Trial: 1 day left');
});

test('on Free each limit is explained where it applies, and Standard lifts it', async (t) => {
  const { server, api, open } = await setUp(t, { env: { STORE: 'local' } });
  const group = await api.addGroup({ reminderEnabled: true });
  for (let number = 1; number <= 30; number += 1) await api.addMember(group, `Singer ${number}`);
  await api.addMember(group, 'Ana Last');
  server.clock.advance(31 * DAY);

  const app = await open(`/group/${group.id}?tab=members`);
  await app.sees('Ana Last');
  await app.tap('Add member');
  await app.sees('The Free plan has 30 members');
  assert.equal(await app.role('button', 'Save').isDisabled(), true);
  await app.tap('Close');
  await app.tap('Ana Last');
  await app.sees('This profile is read-only');
  await app.tap('Back');

  await app.tap('Settings', 'tab');
  await app.sees('Reminders come with Standard');
  const reminders = app.role('switch', 'Remind before each session');
  assert.deepEqual([await reminders.isChecked(), await reminders.isDisabled()], [false, true]);

  await app.tap('Purchase Standard');
  await app.tap('Buy (test)');
  await app.tap('Done');
  await app.sees('How long before');
  await app.tap(/^Members/, 'tab');
  await app.tap('Ana Last');
  await app.sees('Member since');
  await app.lacks('This profile is read-only');
});

test('an admin of a read-only group sees why in place of the QR code, and is never offered Purchase', async (t) => {
  const { server, api, open } = await setUp(t);
  await api.addGroup();
  const group = await api.addGroup({ name: 'Chess Club' });
  await api.ok.post(`/groups/${group.id}/admins`, { email: 'sam@example.org' });
  const session = await api.addSession(group, { startsAt: new Date(server.clock.now() + 31 * DAY).toISOString() });
  server.clock.advance(31 * DAY);

  const app = await open(`/group/${group.id}/session/${session.id}`, { email: 'sam@example.org' });
  await app.sees(/Ask the group’s owner/);
  assert.equal(await app.role('img', 'QR code for checking in').count(), 0);
  await app.lacks('Purchase Standard');
  await app.page.goto(`${server.url}/settings`);
  await app.sees('Groups that you help with follow their owner’s plan.');
  await app.lacks('Purchase Standard');
});
