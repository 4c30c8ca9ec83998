// The sign-in token's life in the phone's secure store.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { backend } from './support/backend';
import { find, openApp, sees, signInOnScreen, signOutOnScreen } from './support/phone';

const KEY = 'attendance.token';

function restart() {
  screen.unmount();
  openApp();
}

test('the token is kept there and nowhere else, serves after a restart, and goes at sign-out', async () => {
  openApp();
  await signInOnScreen('leader@example.org');
  expect(setItemAsync.mock.calls).toEqual([[KEY, expect.stringMatching(/^\S{20,2000}$/)]]);
  const token = await getItemAsync(KEY);
  expect(await backend.withToken(token).get('/account')).toMatchObject({ email: 'leader@example.org' });
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);

  await backend.withToken(token).post('/groups', { name: 'Choir', defaultStart: '19:00', timeZone: 'UTC' });
  restart();
  await sees('Choir');

  await signOutOnScreen();
  expect(deleteItemAsync.mock.calls).toEqual([[KEY]]);
  await waitFor(() => expect(backend.withToken(token).get('/account')).rejects.toMatchObject({ status: 401 }));
});

test('a token that outlived a reinstall signs nobody in', async () => {
  openApp();
  await signInOnScreen('other@example.org');
  await sees('Create your first group');
  await AsyncStorage.clear();
  restart();
  await find('Send code');
  expect(await getItemAsync(KEY)).not.toBeNull();
});
