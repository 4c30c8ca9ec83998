// Group Settings: details, reminders, admins, leaving and deleting.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { leaderTests } from '../support/leader.js';

const setUp = leaderTests();
const HELPER = 'sam+choir@example.org';

async function inSettings(t, serverOptions) {
  const scene = await setUp(t, serverOptions);
  const group = await scene.api.addGroup();
  return { ...scene, group, path: `/group/${group.id}?tab=settings`, admins: `/groups/${group.id}/admins` };
}

async function invite(app, typed) {
  await app.fill('New admin’s email', typed);
  await app.tap('Invite admin');
}

const isOn = (app, kind, name) => app.page.getByRole(kind, { name, checked: true }).waitFor();

test('the group’s name, shared Wi-Fi and reminders are saved', async (t) => {
  const { server, api, open, path } = await inSettings(t);
  const app = await open(path);
  await app.tap(/^Edit group/);
  await app.fill('Group name', 'Evening Choir');
  await app.tap('Save');
  await app.sees('Evening Choir');

  server.interfere({ method: 'PATCH', path: '/groups', times: 1, fail: true });
  await app.tap('Shared Wi-Fi', 'switch');
  await app.sees('Retry');
  assert.equal(await app.role('switch', 'Shared Wi-Fi').isChecked(), false);
  await app.tap('Retry');
  await isOn(app, 'switch', 'Shared Wi-Fi');

  await app.sees('Reminders come in the phone app, not in a browser.');
  await app.tap('Remind before each session', 'switch');
  await isOn(app, 'radio', '1 hour');
  await app.tap('1 day', 'radio');
  await isOn(app, 'radio', '1 day');
  const [{ name, sharedWifi, reminderEnabled, reminderLeadMin }] = await api.ok.get('/groups');
  assert.deepEqual([name, sharedWifi, reminderEnabled, reminderLeadMin], ['Evening Choir', true, true, 1440]);
});

test('an invitation is confirmed, mailed and taken up; a removed admin’s app drops the group', async (t) => {
  const { server, api, open, path, admins } = await inSettings(t, { mail: true });
  const owner = await open(path);
  await invite(owner, ' Sam+Choir@Example.org ');
  await owner.sees(`Invite ${HELPER}?`);
  await owner.sees(/birthdays, phone numbers/);
  await owner.tap('Cancel');
  assert.deepEqual(await api.ok.get(admins), []);

  await owner.tap('Invite admin');
  await owner.tap('Invite');
  await owner.sees('We emailed them how to sign in.');
  await owner.sees('Invited');
  assert.equal(await owner.field('New admin’s email').inputValue(), '');
  assert.match(server.mail.find(({ to }) => to === HELPER).text, /Choir/);

  const admin = await open('/', { email: HELPER });
  await admin.sees('Choir');
  await owner.page.reload();
  await owner.sees('Admin');
  await owner.tap(`Remove ${HELPER}`);
  await owner.tap('Remove');
  await owner.lacks(HELPER);

  await admin.page.reload();
  await admin.sees('Create your first group');
  await admin.page.waitForFunction(() => !JSON.stringify({ ...localStorage }).includes('Choir'));
});

test('an invitation says when the address is wrong, the owner’s or known, and when no mail went out', async (t) => {
  const { open, path } = await inSettings(t);
  const app = await open(path);
  await invite(app, 'sam');
  await app.sees(/needs an @ and a dot/);
  await invite(app, 'leader@example.org');
  await app.tap('Invite');
  await app.page.getByRole('alert').filter({ hasText: /own/ }).waitFor();

  await invite(app, HELPER);
  await app.tap('Invite');
  await app.sees('No email was sent. Ask them to sign in with this address.');
  await invite(app, HELPER);
  await app.tap('Invite');
  await app.sees(`${HELPER} was already invited`);
  assert.equal(await app.text(HELPER).count(), 1);
});

test('an admin can leave, but cannot delete the group or remove another admin', async (t) => {
  const { api, open, path, admins } = await inSettings(t);
  for (const email of [HELPER, 'kim@example.org']) await api.ok.post(admins, { email });
  const app = await open(path, { email: HELPER });
  await app.sees('kim@example.org');
  assert.equal(await app.role('button', /^(Remove|Delete)/).count(), 0);
  await app.tap('Leave group');
  await app.tap('Leave');
  await app.sees('Create your first group');
  assert.deepEqual(
    (await api.ok.get(admins)).map(({ inviteEmail }) => inviteEmail),
    ['kim@example.org'],
  );
});

test('the owner deletes the group after confirming', async (t) => {
  const { api, open, path } = await inSettings(t);
  const app = await open(path);
  await app.tap('Delete group');
  await app.tap('Cancel');
  assert.equal((await api.ok.get('/groups')).length, 1);
  await app.tap('Delete group');
  await app.tap('Delete');
  await app.sees('Deleted Choir');
  await app.sees('Create your first group');
  assert.deepEqual(await api.ok.get('/groups'), []);
});
