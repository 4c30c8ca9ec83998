// JSON values kept on the device. A change to any stored shape needs a new version here, and a migration.
import AsyncStorage from '@react-native-async-storage/async-storage';

const ROOT = 'attendance/1/';

export const readStored = async (key) => JSON.parse(await AsyncStorage.getItem(ROOT + key));
export const writeStoredText = (key, json) => AsyncStorage.setItem(ROOT + key, json);
export const writeStored = (key, value) => writeStoredText(key, JSON.stringify(value));
export const removeStored = (key) => AsyncStorage.removeItem(ROOT + key);

const keysUnder = async (folder) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(ROOT + folder));

// Each entry's name within the folder, its value and its length, in order of name.
export async function readFolder(folder) {
  const pairs = await AsyncStorage.multiGet((await keysUnder(folder)).sort());
  return pairs.map(([key, json]) => ({
    name: key.slice((ROOT + folder).length),
    value: JSON.parse(json),
    length: json.length,
  }));
}

export const removeFolder = async (folder) =>
  Promise.all((await keysUnder(folder)).map((key) => AsyncStorage.removeItem(key)));
