// The clipboard. Call it straight from a tap: on plain http a browser allows nothing later.
import { setStringAsync } from 'expo-clipboard';

// Resolves to whether it was copied.
export const copyText = (text) => setStringAsync(text);
