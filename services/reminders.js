// The phone's local notifications. A permission is granted, unasked or denied.
import * as Notifications from 'expo-notifications';
import { t } from './translation';

const CHANNEL = 'reminders';

// Without a handler, a reminder that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const nameChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t('reminders.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });

export async function readPermission() {
  // Not by `status`: Android says "denied" before it has ever asked.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}

export async function askPermission() {
  // Android shows no prompt until a channel exists.
  await nameChannel();
  return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
}

async function replace(reminders) {
  const wanted = new Set(reminders.map(({ id }) => id));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!wanted.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (reminders.length > 0) await nameChannel();
  for (const { id, at, title, body } of reminders) {
    // One with the same identifier is replaced.
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { type: 'date', date: at, channelId: CHANNEL },
    });
  }
}

let latest;

// Leaves the phone holding exactly these, each { id, at, title, body }. Calls take turns, so the last one stands.
export const setReminders = (reminders) => (latest = Promise.allSettled([latest]).then(() => replace(reminders)));
