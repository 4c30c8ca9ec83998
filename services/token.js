// The sign-in token, in the phone's secure store.
import * as SecureStore from 'expo-secure-store';

const KEY = 'attendance.token';

// A store that cannot be read leads to Sign-in, which writes a new token.
export const readToken = () => SecureStore.getItemAsync(KEY).catch(() => null);
export const writeToken = (token) => SecureStore.setItemAsync(KEY, token);
export const removeToken = () => SecureStore.deleteItemAsync(KEY);
