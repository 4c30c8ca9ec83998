// Where the server is.
import Constants from 'expo-constants';
import { Platform } from 'react-native';

const { extra, hostUri = 'localhost' } = Constants.expoConfig ?? {};

// In development, `npm start` runs on the machine that serves the bundle.
const besideBundler = `http://${hostUri.split(':')[0]}:3000`;

// The built web version comes from the server itself.
export const BACKEND_URL = Platform.OS === 'web' && !__DEV__ ? '' : extra?.apiUrl || besideBundler;
