// The four reports as a phone draws them, from what is saved on the device.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { router, useLocalSearchParams } from 'expo-router';
import { Animated } from 'react-native';
import { Circle } from 'react-native-svg';
import { Pinned } from '../../components/reports/TwoWayList';
import { detailReport } from '../../domain/reports/detail';
import { personalReport } from '../../domain/reports/personal';
import { rateReport } from '../../domain/reports/rate';
import { trendReport } from '../../domain/reports/trend';
import ReportsTab from '../../screens/reports/ReportsTab';
import { useCache } from '../../stores/cache';
import { paths } from '../../stores/paths';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-router', () => ({
  router: { push: jest.fn() },
  useIsFocused: () => false,
  useLocalSearchParams: jest.fn(),
}));
jest.useFakeTimers({ doNotFake: ['Date'] });

const group = { id: 'choir', plan: 'trial', role: 'owner', timeZone: 'UTC' };
const member = { id: 'chen', groupId: 'choir', seat: 0, name: '陳美玲', memberSince: '2020-01-01T00:00Z' };
const sessions = Array.from({ length: 31 }, (_, day) => ({
  id: `day${day + 1}`,
  title: 'Rehearsal',
  startsAt: Date.UTC(2026, 2, day + 1, 19),
  durationMin: 90,
  ...(day < 28 ? { seats: [0], method: 'qr' } : { seats: [], method: null }),
}));

async function show(report) {
  const history = { members: [member], sessions };
  const view = { now: Date.UTC(2026, 3, 10), timeZone: 'UTC', language: 'en', month: '2026-03' };
  useCache.setState({
    answers: {
      [paths.members('choir')]: [member],
      [paths.sessions('choir')]: sessions,
      [paths.report('choir', 'rate')]: rateReport(history, view),
      [paths.report('choir', 'detail?month=2026-03')]: detailReport(history, view),
      [paths.report('choir', 'trend')]: trendReport(history, view),
      [paths.report('choir', 'personal?memberId=chen')]: personalReport({ member, sessions }, view),
    },
  });
  useLocalSearchParams.mockReturnValue({ report });
  render(<ReportsTab group={group} />);
  await screen.findByText('Rate');
  for (const box of screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    fireEvent(box, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 50 } } });
  }
}

test('Rate shows a row, copies the table and opens the member', async () => {
  await show('rate');
  expect(screen.getByText('missed last 3')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('28 of 31'));
  expect(router.push).toHaveBeenLastCalledWith('/group/choir/member/chen');
  fireEvent.press(screen.getByText('Copy'));
  await screen.findByRole('button', { name: 'Copy', busy: false });
  expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining('\n1\t陳美玲\t28\t31\t90%\t3\t'));
});

test('the matrix pins names to the left and totals to the right of the view, and a date opens its session', async () => {
  await show('detail');
  const { width } = screen.UNSAFE_getByProps({ visibleWidth: 360 }).props;
  const shifts = screen
    .UNSAFE_getAllByType(Pinned)
    .map((cell) => cell.findByType(Animated.View).findByType('View').props.style.transform);
  expect(width).toBeGreaterThan(31 * 44);
  expect(shifts).toEqual(
    Array(3)
      .fill([[{ translateX: 0 }], [{ translateX: 360 - width }]])
      .flat(),
  );
  expect(screen.getByLabelText(/^陳美玲, Total 28, Mar 1, .* Mar 28, 2026$/)).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText(/Mar 31/));
  expect(router.push).toHaveBeenLastCalledWith('/group/choir/session/day31');
});

test('the trend has a point for the one month that met, and a tap on another gives its figures', async () => {
  await show('trend');
  expect(screen.UNSAFE_getAllByType(Circle)).toHaveLength(1);
  expect(screen.getByLabelText('Average rate 90%')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText(/^February 2026/));
  expect(screen.getByLabelText('Average rate —')).toBeOnTheScreen();
});

test('Personal shows the member who was picked', async () => {
  await show('personal');
  fireEvent.press(screen.getByText('陳美玲'));
  expect(await screen.findByText('28 of 31 sessions')).toBeOnTheScreen();
  expect(screen.getAllByText('Absent')).toHaveLength(3);
});
