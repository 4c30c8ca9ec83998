// Stand-ins for the phone's side of the Expo modules. They keep what they are given, for tests to look at.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig: { extra: {} } } };
});

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes) }));

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn(async () => {}) }));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [{ timeZone: 'Europe/Berlin' }],
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void items.delete(key)),
  };
});

jest.mock('expo-notifications', () => {
  // `allows` is what the person will answer when asked.
  const phone = { pending: new Map(), permission: { granted: false, canAskAgain: true }, allows: true };
  return {
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    phone,
    setNotificationHandler: (handler) => Object.assign(phone, handler),
    setNotificationChannelAsync: jest.fn(async () => null),
    getPermissionsAsync: async () => phone.permission,
    requestPermissionsAsync: jest.fn(async () => (phone.permission = { granted: phone.allows, canAskAgain: false })),
    getAllScheduledNotificationsAsync: async () => [...phone.pending.values()],
    scheduleNotificationAsync: async (request) => phone.pending.set(request.identifier, request) && request.identifier,
    cancelScheduledNotificationAsync: async (identifier) => void phone.pending.delete(identifier),
  };
});

// Android's dialogs. The library loads all four, and a test gives `open` the person's answer.
const mockDialog = () => ({ __esModule: true, default: { open: jest.fn(), dismiss: jest.fn() } });
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => mockDialog());
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => mockDialog());
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => mockDialog());
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => mockDialog());
