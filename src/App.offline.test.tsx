import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import appConfig from '../app.json';
import {
  advanceTime,
  device,
  enterPin,
  findHeading,
  MINUTE_MS,
  openDashboard,
  pressButton,
  relaunchApp,
  setConnected,
  TOTAL_VALUE,
} from '../test/appDriver';
import { fakeApi } from '../test/fakeApi';
import { ASYNC_STORAGE_KEYS, SECURE_STORAGE_KEYS } from './services/storage/storageKeys';

const DAY_MS = 24 * 60 * MINUTE_MS;
const WRONG_PIN = '999000';

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-01-08T09:12:00'));
  await openDashboard();
});

function relaunchOffline(afterMs = 0) {
  return relaunchApp({ afterMs, isConnected: false });
}

async function restoreConnection() {
  setConnected(true);
  await advanceTime(3000);
}

async function exhaustPinAttempts() {
  await relaunchOffline(5 * MINUTE_MS);
  for (let attempt = 0; attempt < 5; attempt += 1) await enterPin(WRONG_PIN);
}

it('stores no readable figure or token outside secure storage', async () => {
  await relaunchApp();

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(entries)).not.toMatch(/4826514|token-1/);
});

describe('reopening offline within 5 minutes', () => {
  it('shows the cached figures', async () => {
    await relaunchOffline(4 * MINUTE_MS);

    expect(screen.getByText(TOTAL_VALUE)).toBeOnTheScreen();
  });

  it('shows the time of the figures in the banner', async () => {
    await relaunchOffline(4 * MINUTE_MS);

    expect(screen.getByText('Offline – figures as of 09:12')).toBeOnTheScreen();
  });

  it('treats an unreadable cache as empty', async () => {
    await advanceTime(100);
    await AsyncStorage.setItem(ASYNC_STORAGE_KEYS.offlineCache, 'corrupt');

    await relaunchOffline();

    expect(screen.getByText('This needs a connection')).toBeOnTheScreen();
  });

  it('treats the cache of another app version as empty', async () => {
    jest.replaceProperty(appConfig.expo, 'version', `${appConfig.expo.version}-next`);

    await relaunchOffline();

    expect(screen.getByText('This needs a connection')).toBeOnTheScreen();
  });

  it('refreshes on reconnection without a tap', async () => {
    await relaunchOffline();
    fakeApi.stubResponse('GET /dashboard', { totalValue: '5000000.00' });

    await restoreConnection();

    expect(await screen.findByText('5000000.00')).toBeOnTheScreen();
  });
});

describe.each([
  ['the idle timeout', 5 * MINUTE_MS, 'Enter your PIN'],
  ['the session has expired', DAY_MS, 'Sign in'],
])('reopening offline after %s', (_event, afterMs, expectedOnlineHeading) => {
  beforeEach(() => relaunchOffline(afterMs));

  it('asks for the PIN first', () => {
    expect(screen.getByText('Offline. Unlock your saved figures.')).toBeOnTheScreen();
  });

  it('opens the cache with the PIN', async () => {
    await enterPin();

    expect(screen.getByText(TOTAL_VALUE)).toBeOnTheScreen();
  });

  it('locks the opened cache after 5 idle minutes', async () => {
    await enterPin();

    await advanceTime(5 * MINUTE_MS);

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });

  it('does not open the server’s session', async () => {
    await enterPin();

    await restoreConnection();

    expect(await findHeading(expectedOnlineHeading)).toBeOnTheScreen();
  });
});

it('includes the date in the banner when the figures are not from today', async () => {
  await relaunchOffline(DAY_MS);

  await enterPin();

  expect(screen.getByText('Offline – figures as of 8 Jan 2027, 09:12')).toBeOnTheScreen();
});

describe('the offline PIN check', () => {
  it('is the fallback when the request for the PIN reaches no server', async () => {
    await relaunchApp({ afterMs: 5 * MINUTE_MS });
    setConnected(false);

    await enterPin();

    expect(screen.getByText(TOTAL_VALUE)).toBeOnTheScreen();
  });

  it('counts wrong attempts across restarts', async () => {
    await relaunchOffline(5 * MINUTE_MS);
    await enterPin(WRONG_PIN);
    await relaunchOffline();

    await enterPin(WRONG_PIN);

    expect(screen.getByRole('alert')).toHaveTextContent('Incorrect PIN. 3 attempts remaining.');
  });

  it('wipes the token after 5 wrong attempts', async () => {
    await exhaustPinAttempts();

    expect(await device.adapters.secureStorage.getItem(SECURE_STORAGE_KEYS.session)).not.toContain('token-1');
  });

  it('is withdrawn after 5 wrong attempts', async () => {
    await exhaustPinAttempts();

    await relaunchOffline();

    expect(await findHeading('Sign in')).toBeOnTheScreen();
  });

  it('is withdrawn by a sign-out', async () => {
    await pressButton('Sign out');

    await relaunchOffline();

    expect(await findHeading('Sign in')).toBeOnTheScreen();
  });
});
