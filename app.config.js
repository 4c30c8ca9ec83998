// The Expo app's configuration. API_URL is the server that a phone build talks to.
export default {
  name: 'Group Attendance Check',
  slug: 'group-attendance-check',
  scheme: 'group-attendance-check',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [['expo-router', { sitemap: false }]],
  extra: { apiUrl: process.env.API_URL },
};
