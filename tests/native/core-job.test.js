// A leader's first meeting on a phone, from signing in to the reports.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import androidDateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { impactAsync } from 'expo-haptics';
import { Platform, Share } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { DAY } from '../../domain/time';
import { backend } from './support/backend';
import { fill, find, layOut, openApp, sees, signInOnScreen, tap } from './support/phone';

const EMAIL = 'leader@example.org';

async function pickDate(date) {
  androidDateDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp: date.getTime(), utcOffset: 0 });
  await tap(/^Date, /);
  if (Platform.OS === 'ios')
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent: { timestamp: date.getTime() } });
}

// The chart leaves an 800 ms timer behind, and then animates. Neither may outlast Jest's unloading of the app.
afterAll(() => {
  globalThis.requestAnimationFrame = () => 0;
  return new Promise((resolve) => setTimeout(resolve, 1000));
});

test('sign-in, a group, a session with its QR code, an arrival, a mark by hand and the four reports', async () => {
  const api = await backend.signIn(EMAIL);
  openApp();
  await signInOnScreen(EMAIL);
  await sees('Create your first group');
  await tap('Create group');
  await fill('Group name', 'Choir');
  await tap('Save');
  await tap('New session');
  await fill('Title', 'Rehearsal');
  const year = new Date().getFullYear() + 1;
  await pickDate(new Date(year, 6, 15, 12));
  await find(new RegExp(`Jul 15, ${year}`));
  await tap('Save');
  await find('QR code for checking in', 'img');

  const [group] = await api.get('/groups');
  const [session] = await api.get(`/groups/${group.id}/sessions`);
  // 19:00 in the phone's zone, Berlin.
  expect(session.startsAt).toBe(`${year}-07-15T17:00:00.000Z`);
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(session.checkInUrl);

  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await tap('Share');
  expect(Share.share.mock.calls).toEqual([[{ message: `Choir: check in to Rehearsal\n${session.checkInUrl}` }]]);

  await tap('Open check-in');
  await find('Close check-in');
  expect(impactAsync).not.toHaveBeenCalled();
  await backend.checkIn({ token: session.checkInToken, code: group.inviteCode, name: '박지우' });
  await sees('박지우');
  await sees('New');
  await waitFor(() => expect(impactAsync.mock.calls).toEqual([['light']]));

  await api.post(`/groups/${group.id}/members`, { name: 'Ana Silva' });
  await tap('Mark manually');
  await tap(/Ana Silva/, 'checkbox');
  await sees('2 of 2 present');
  await waitFor(async () => {
    const { attendees } = await api.get(`/sessions/${session.id}/attendance`);
    expect(attendees.map(({ name, method }) => `${name} ${method}`).sort()).toEqual(['Ana Silva manual', '박지우 qr']);
  });
  expect(impactAsync).toHaveBeenCalledTimes(1);

  await api.patch(`/sessions/${session.id}`, { startsAt: new Date(Date.now() - 2 * DAY).toISOString() });
  await tap('Done');
  await tap('Back');
  await tap('Reports', 'tab');
  await sees('1 of 1');
  await tap('Detail', 'tab');
  await sees(/^Totals count ticks/);
  layOut();
  expect(await screen.findAllByText('✓')).toHaveLength(2);
  await tap('Trend', 'tab');
  await find(/attendances 2, average rate 100%/);
  layOut();
  await screen.findByTestId('trend-drawing', { includeHiddenElements: true });
  await tap('Personal', 'tab');
  await tap(/Ana Silva/);
  await sees('1 of 1 session');
  await sees('By hand');
});
