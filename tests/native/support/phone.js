// Drives the phone app's real screens. One test file is one phone: what it stores outlives each test.
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { backend } from './backend';

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // A real server answers when it likes, not inside an act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(console, 'error').mockClear();
});

afterEach(() => expect(console.error).not.toHaveBeenCalled());

// Starts the app from what the phone has stored.
export function openApp() {
  // Not imported above: the app reads the server's address as it loads.
  const { useAccount } = jest.requireActual('../../../stores/account');
  useAccount.setState(useAccount.getInitialState());
  renderRouter('./app');
  // It turns fake timers on, under which no answer from a real server would be waited for.
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
}

const textOutsideText = (node) =>
  typeof node === 'string' ? [node] : node.type === 'Text' ? [] : (node.children ?? []).flatMap(textOutsideText);

// Text outside a Text stops a phone, but neither Jest nor a browser, so every step looks for it.
async function lastOf(finding) {
  const found = await finding;
  expect([screen.toJSON()].flat().flatMap(textOutsideText)).toEqual([]);
  return found.at(-1);
}

export const find = (name, role = 'button') => lastOf(screen.findAllByRole(role, { name }));
export const tap = async (name, role) => void fireEvent.press(await find(name, role));
export const fill = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
export const sees = (text) => lastOf(screen.findAllByText(text));
export const lacks = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

export const goTo = (address) => void act(() => router.push(address));

export const returnToApp = () =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

// Nothing measures views here, so each that asks is told that it is as wide as a phone.
export function layOut() {
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 640 } }, persist() {} };
  const measured = screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  act(() => measured.forEach(({ props }) => props.onLayout(event)));
}

export async function signInOnScreen(email) {
  await fill('Email', email);
  await tap('Send code');
  await sees('Sign-in code');
  await fill('Sign-in code', await backend.codeFor(email));
  await tap('Sign in');
  await find('New group');
}

export async function signOutOnScreen() {
  goTo('/settings');
  await tap(/^Sign out/);
  await find('Send code');
}
