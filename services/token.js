// The sign-in token, in the phone's secure store.
import * as SecureStore from 'expo-secure-store';

const KEY = 'attendance.token';

export const readToken = () => SecureStore.getItemAsync(KEY);
export const writeToken = (token) => SecureStore.setItemAsync(KEY, token);
export const removeToken = () => SecureStore.deleteItemAsync(KEY);
