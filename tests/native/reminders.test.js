// Reminders, from the screens down to what expo-notifications is given.
import { waitFor } from '@testing-library/react-native';
import { phone, requestPermissionsAsync, setNotificationChannelAsync } from 'expo-notifications';
import { Linking } from 'react-native';
import { DAY, HOUR, MINUTE, toIso } from '../../domain/time';
import { useReminderPermission } from '../../stores/reminders';
import { backend } from './support/backend';
import { find, goTo, lacks, openApp, returnToApp, sees, signInOnScreen, signOutOnScreen, tap } from './support/phone';

const TOGGLE = 'Remind before each session';

const pending = () => [...phone.pending.values()].sort((a, b) => a.trigger.date - b.trigger.date);
const areDueAt = (instants) => waitFor(() => expect(pending().map(({ trigger }) => trigger.date)).toEqual(instants));

// 19:00 in Tokyo, some days from now.
const evening = (days) => (Math.floor(Date.now() / DAY) + days) * DAY + 10 * HOUR;

async function groupOf(owner, { starts, ...details }) {
  const api = await backend.signIn(owner);
  const group = await api.post('/groups', { name: 'Choir', defaultStart: '19:00', timeZone: 'Asia/Tokyo', ...details });
  const add = (start) =>
    api.post(`/groups/${group.id}/sessions`, { title: 'Rehearsal', startsAt: toIso(start), durationMin: 90 });
  return { api, group, sessions: await Promise.all(starts.map(add)) };
}

async function openGroupSettings(email) {
  openApp();
  await signInOnScreen(email);
  await tap(/Choir/);
  await sees('New session');
  await tap('Settings', 'tab');
}

beforeEach(() => {
  Object.assign(phone, { permission: { granted: false, canAskAgain: true }, allows: true });
  useReminderPermission.setState(useReminderPermission.getInitialState());
  requestPermissionsAsync.mockClear();
  setNotificationChannelAsync.mockClear();
});

// Every test ends with this, and so shows that signing out clears them.
async function signOut() {
  await signOutOnScreen();
  await areDueAt([]);
}

test('they ask when first enabled, then follow the lead time, the sessions and the language', async () => {
  const { api, sessions } = await groupOf('owner@example.org', { starts: [evening(3), evening(10), evening(-4)] });
  await openGroupSettings('owner@example.org');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();

  await tap(TOGGLE, 'switch');
  await areDueAt([evening(3) - HOUR, evening(10) - HOUR]);
  expect(setNotificationChannelAsync).toHaveBeenCalledWith('reminders', { name: 'Reminders', importance: 6 });
  expect(setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    requestPermissionsAsync.mock.invocationCallOrder[0],
  );
  expect(pending()[0]).toEqual({
    identifier: sessions[0].id,
    content: { title: 'Choir', body: expect.stringMatching(/^Rehearsal · .+ · 7:00\sPM$/), sound: true },
    trigger: { type: 'date', date: evening(3) - HOUR, channelId: 'reminders' },
  });
  expect(await phone.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });

  await tap('15 min', 'radio');
  await areDueAt([evening(3) - 15 * MINUTE, evening(10) - 15 * MINUTE]);

  await api.patch(`/sessions/${sessions[1].id}`, { title: 'Concert', startsAt: toIso(evening(11)) });
  await tap('Sessions', 'tab');
  await areDueAt([evening(3) - 15 * MINUTE, evening(11) - 15 * MINUTE]);
  await tap(/Concert/);
  await tap('More');
  await tap('Did not meet');
  await areDueAt([evening(3) - 15 * MINUTE]);

  goTo('/language');
  await tap('日本語', 'radio');
  await waitFor(() => expect(pending()[0].content.body).toMatch(/月.+日.* · 19:00$/));
  await tap('English', 'radio');
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  await signOut();
});

test('if permission is denied the toggle stays off with a note, until the phone’s settings allow it', async () => {
  const { api } = await groupOf('wary@example.org', { starts: [evening(3)] });
  phone.allows = false;
  await openGroupSettings('wary@example.org');
  await tap(TOGGLE, 'switch');
  await sees('Notifications aren’t allowed on this phone');
  expect(await find(TOGGLE, 'switch')).not.toBeChecked();
  expect(await api.get('/groups')).toMatchObject([{ reminderEnabled: false }]);

  await tap('Open phone settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  phone.permission = { granted: true };
  await returnToApp();
  await lacks('Notifications aren’t allowed on this phone');
  await tap(TOGGLE, 'switch');
  await areDueAt([evening(3) - HOUR]);
  await tap(TOGGLE, 'switch');
  await areDueAt([]);
  await signOut();
});

test('an admin’s phone that was never asked has a button, and then holds the nearest sixty', async () => {
  const starts = Array.from({ length: 70 }, (_, index) => evening(2) + index * HOUR);
  const { api, group } = await groupOf('busy@example.org', { starts, reminderEnabled: true });
  await api.post(`/groups/${group.id}/admins`, { email: 'admin@example.org' });
  await openGroupSettings('admin@example.org');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  await tap('Allow notifications');
  await areDueAt(starts.slice(0, 60).map((start) => start - HOUR));
  await signOut();
});

test('they stop where the trial does, and Standard brings the rest', async () => {
  await groupOf('buyer@example.org', { starts: [evening(3), evening(40)], reminderEnabled: true });
  phone.permission = { granted: true };
  openApp();
  await signInOnScreen('buyer@example.org');
  await areDueAt([evening(3) - HOUR]);

  await backend.advanceClock(31 * DAY);
  await returnToApp();
  await areDueAt([]);

  goTo('/purchase');
  await tap('Buy (test)');
  await areDueAt([evening(3) - HOUR, evening(40) - HOUR]);
  await signOut();
});
