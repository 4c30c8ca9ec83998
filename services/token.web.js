// The sign-in token. A browser has no secure store; the content security policy guards local storage.
import { readStored, removeStored, writeStored } from './storage';

const KEY = 'token';

export const readToken = () => readStored(KEY);
export const writeToken = (token) => writeStored(KEY, token);
export const removeToken = () => removeStored(KEY);
