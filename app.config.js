// The Expo app's configuration. API_URL is the server that a phone build talks to, and APP_ID its name in the stores.
import configPlugins from 'expo/config-plugins.js';
import { PALETTES } from './constants/palette.js';
import { LANGUAGES } from './domain/languages.js';

const API_URL = process.env.API_URL;
const APP_ID = process.env.APP_ID || 'org.example.groupattendancecheck';
const plainHttp = /^http:/i.test(API_URL ?? '');
const BLUE = PALETTES.light.button;
const MARK = './assets/mark.png';

// Expo's template and the libraries' own manifests ask for these, and the app uses none of them.
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
];

// expo-notifications claims push for every app; reminders are local.
const withoutPush = (config) =>
  configPlugins.withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export default withoutPush({
  name: 'Group Attendance Check',
  slug: 'group-attendance-check',
  scheme: 'group-attendance-check',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BLUE,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // With both keys present, iOS would ignore the first. The second is for the development server.
      NSAppTransportSecurity: plainHttp ? { NSAllowsArbitraryLoads: true } : { NSAllowsLocalNetworking: !API_URL },
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: MARK, monochromeImage: MARK, backgroundColor: BLUE },
    // Without it a reminder can be an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_PERMISSIONS,
    // The offline copy holds members' details, which belong in nobody's cloud backup.
    allowBackup: false,
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: MARK, imageWidth: 260, backgroundColor: BLUE }],
    ['expo-notifications', { icon: './assets/notification.png', color: BLUE }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-build-properties', { android: { usesCleartextTraffic: plainHttp } }],
  ],
  extra: { apiUrl: API_URL },
});
