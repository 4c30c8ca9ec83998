// This device's language and appearance. A null language follows the device.
import { create } from 'zustand';
import { readStored, writeStored } from '../services/storage';
import { i18n } from '../services/translation';

const KEY = 'preferences';

export const usePreferences = create(() => ({ language: null, appearance: 'system' }));

function apply(changes) {
  usePreferences.setState(changes);
  if (changes.language) i18n.changeLanguage(changes.language);
}

export function setPreferences(changes) {
  apply(changes);
  return writeStored(KEY, usePreferences.getState());
}

export const restorePreferences = async () => apply((await readStored(KEY)) ?? {});
