import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  device,
  enterPin,
  fillField,
  findHeading,
  MINUTE_MS,
  openDashboard,
  pressButton,
  relaunchApp,
  setAppState,
  shiftClock,
  submitSignIn,
  TOTAL_VALUE,
  touchScreen,
} from '../test/appDriver';
import { fakeApi } from '../test/fakeApi';
import { createNewSession } from '../test/sessionFactories';

beforeEach(openDashboard);

async function elapseIdleTime(durationMs) {
  shiftClock(durationMs);
  await touchScreen();
  await advanceTime(100);
}

/** Signs in again without letting the server answer for the Dashboard. */
async function signInAgain(userId) {
  fakeApi.stubResponse('POST /auth/sign-in', createNewSession('pin_required', { token: 'token-2', userId }));
  fakeApi.stubPending('GET /dashboard');
  await submitSignIn();
  await enterPin();
  await screen.findByText('Total wealth');
}

describe('behind PIN entry', () => {
  it('exposes no figure to a screen reader', async () => {
    await elapseIdleTime(5 * MINUTE_MS);

    expect(screen.queryByText(TOTAL_VALUE)).toBeNull();
  });

  it('shows no figure', async () => {
    await elapseIdleTime(5 * MINUTE_MS);

    expect(screen.getByText(TOTAL_VALUE, { includeHiddenElements: true })).not.toBeVisible();
  });

  it('renders no figure at all after a launch', async () => {
    await relaunchApp({ afterMs: 5 * MINUTE_MS });

    expect(screen.queryByText(TOTAL_VALUE, { includeHiddenElements: true })).toBeNull();
  });

  it('keeps a half-filled form in another tab', async () => {
    await pressButton('New payment');
    await fillField('Reference', 'INV 2291');
    await elapseIdleTime(5 * MINUTE_MS);

    await enterPin();
    await pressButton('New payment');

    expect(screen.getByLabelText('Reference')).toHaveDisplayValue('INV 2291');
  });
});

describe('after PIN entry', () => {
  it.each(['New payment', 'Open portfolio'])('returns from "%s" to the Dashboard', async (buttonName) => {
    await pressButton(buttonName);
    await elapseIdleTime(5 * MINUTE_MS);

    await enterPin();

    expect(screen.getByText('Total wealth')).toBeOnTheScreen();
  });

  it('refreshes the figures', async () => {
    await elapseIdleTime(5 * MINUTE_MS);
    fakeApi.stubResponse('GET /dashboard', { totalValue: '5000000.00' });

    await enterPin();

    expect(await screen.findByText('5000000.00')).toBeOnTheScreen();
  });
});

describe('after a session expires', () => {
  it('shows the next client none of the previous client’s figures', async () => {
    await elapseIdleTime(30 * MINUTE_MS);

    await signInAgain('user-2');

    expect(screen.queryByText(TOTAL_VALUE, { includeHiddenElements: true })).toBeNull();
  });

  it('keeps the cache for the same client', async () => {
    await elapseIdleTime(30 * MINUTE_MS);

    await signInAgain('user-1');

    expect(screen.getByText(TOTAL_VALUE)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('revokes the token', async () => {
    await pressButton('Sign out');

    expect(fakeApi.getRequests('POST /auth/sign-out')).toMatchObject([{ authorization: 'Bearer token-1' }]);
  });

  it('wipes the cache', async () => {
    await pressButton('Sign out');
    await relaunchApp();

    await signInAgain('user-1');

    expect(screen.queryByText(TOTAL_VALUE)).toBeNull();
  });

  it('forgets the user ID', async () => {
    await pressButton('Sign out');

    expect(screen.getByLabelText('User ID')).toHaveDisplayValue('');
  });
});

it.each([
  ['sign-out', () => pressButton('Sign out')],
  ['launch', () => relaunchApp()],
])('deletes downloads at %s', async (_event, causeEvent) => {
  device.adapters.files.writeFile('Statement.pdf', new Uint8Array(1));

  await causeEvent();

  expect(device.adapters.files.listFiles()).toEqual([]);
});

it('drops the session that a previous installation left in secure storage', async () => {
  await advanceTime(100);
  await AsyncStorage.clear();

  await relaunchApp();

  expect(await findHeading('Sign in')).toBeOnTheScreen();
});

it('protects the app switcher from launch', () => {
  expect(device.adapters.screenPrivacy.enableProtection).toHaveBeenCalledTimes(1);
});

it('covers the screen in the background', async () => {
  await setAppState('background');

  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
});
