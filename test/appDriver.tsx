import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '../src/App';
import type { SessionState } from '../src/services/api/api.generated';
import { TEST_API_URL } from './createTestStore';
import { createFakeAdapters } from './fakeAdapters';
import { fakeApi } from './fakeApi';
import { createNewSession, createSessionStatus } from './sessionFactories';

jest.mock('../src/navigation/MainTabNavigator', () => ({ MainTabNavigator: require('./FakeTabs').FakeTabs }));

export const MINUTE_MS = 60_000;
export const PIN = '240719';
export const TOTAL_VALUE = '4826514.37';

/** Long enough for redux-persist, which writes one key per timer tick. */
const SETTLE_MS = 50;

const appStateListeners = new Set<(state: AppStateStatus) => void>();

/** The test's device. Its storage survives a relaunch. */
export const device = { adapters: createFakeAdapters() };

beforeEach(() => {
  device.adapters = createFakeAdapters();
  setConnected(true);
  fakeApi.stubResponse('GET /dashboard', { totalValue: TOTAL_VALUE });
  fakeApi.stubResponse('POST /auth/sign-out');
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });
});

/** Sets whether requests succeed, and what the next launch reads from NetInfo. */
export function setConnected(isConnected: boolean) {
  fakeApi.setReachable(isConnected);
  jest.mocked(NetInfo.fetch).mockResolvedValue({ isConnected, isInternetReachable: null });
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Moves the clock without running timers, as happens while the app is closed or in the background. */
export function shiftClock(offsetMs: number) {
  jest.setSystemTime(Date.now() + offsetMs);
}

export function setAppState(state: AppStateStatus) {
  return act(async () => appStateListeners.forEach((listener) => listener(state)));
}

export function touchScreen() {
  return act(async () => void screen.getByTestId('app-root').props.onStartShouldSetResponderCapture());
}

export async function launchApp() {
  render(<App apiUrl={TEST_API_URL} adapters={device.adapters} />);
  await screen.findByTestId('app-root');
  await advanceTime(SETTLE_MS);
}

export async function relaunchApp({ afterMs = 0, isConnected = true } = {}) {
  await advanceTime(SETTLE_MS);
  screen.unmount();
  shiftClock(afterMs);
  setConnected(isConnected);
  await launchApp();
}

export async function pressButton(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  await advanceTime(SETTLE_MS);
}

export function fillField(label: string, text: string) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function enterPin(pin = PIN) {
  for (const digit of pin) await act(async () => fireEvent.press(screen.getByLabelText(digit)));
  await advanceTime(SETTLE_MS);
  await advanceTime(SETTLE_MS);
}

export async function submitSignIn(externalId = 'ehartley') {
  await fillField('User ID', externalId);
  await fillField('Password', 'correct horse 1');
  await pressButton('Sign in');
}

/** Launches the app and submits a password that leads to `sessionState`. */
export async function startSignIn(sessionState: SessionState) {
  await launchApp();
  fakeApi.stubResponse('POST /auth/sign-in', createNewSession(sessionState));
  fakeApi.stubResponse('POST /auth/pin', createSessionStatus('active'));
  fakeApi.stubResponse('POST /auth/change-credential', createSessionStatus('active'));
  await submitSignIn();
}

export async function openDashboard() {
  await startSignIn('pin_required');
  await enterPin();
  await screen.findByText(TOTAL_VALUE);
}

export function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}
