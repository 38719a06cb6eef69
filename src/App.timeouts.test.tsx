import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  findHeading,
  MINUTE_MS,
  openDashboard,
  pressButton,
  relaunchApp,
  setAppState,
  shiftClock,
  TOTAL_VALUE,
  touchScreen,
} from '../test/appDriver';
import { fakeApi } from '../test/fakeApi';

const KEEP_ALIVE = 'POST /auth/keep-alive';

beforeEach(openDashboard);

async function simulateActiveMinutes(minuteCount) {
  for (let minute = 0; minute < minuteCount; minute += 1) {
    shiftClock(MINUTE_MS);
    await touchScreen();
  }
}

async function resumeAppAfter(durationMs) {
  await setAppState('background');
  shiftClock(durationMs);
  await setAppState('active');
}

describe('the idle timeout', () => {
  it('leads to PIN entry at 5 minutes', async () => {
    await advanceTime(5 * MINUTE_MS);

    expect(screen.getByText('Locked after 5 minutes without activity')).toBeOnTheScreen();
  });

  it('does not lock a client who is active for 8 minutes', async () => {
    await simulateActiveMinutes(8);

    expect(screen.getByText(TOTAL_VALUE)).toBeOnTheScreen();
  });

  it('gives no warning 40 seconds ahead', async () => {
    await advanceTime(5 * MINUTE_MS - 40_000);

    expect(screen.queryByText(/Locking in/)).toBeNull();
  });

  it('warns in the last 30 seconds', async () => {
    await advanceTime(5 * MINUTE_MS - 29_000);

    expect(screen.getByText(/Locking in \d+ seconds/)).toBeOnTheScreen();
  });

  it('restarts from the warning’s button', async () => {
    await advanceTime(5 * MINUTE_MS - 29_000);

    await pressButton('Stay signed in');
    await advanceTime(4 * MINUTE_MS);

    expect(screen.getByText(TOTAL_VALUE)).toBeOnTheScreen();
  });

  it('is not undone by a touch that precedes a late timer', async () => {
    shiftClock(5 * MINUTE_MS);

    await touchScreen();

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });
});

describe('the absolute timeout', () => {
  it('leads to Sign-in after 30 minutes, whatever the activity', async () => {
    await simulateActiveMinutes(30);

    expect(screen.getByText('Your session has timed out. Please sign in again.')).toBeOnTheScreen();
  });

  it('warns in the last 30 seconds', async () => {
    await simulateActiveMinutes(29);

    await advanceTime(31_000);

    expect(screen.getByText(/Your session ends in \d+ seconds/)).toBeOnTheScreen();
  });
});

describe('keep-alive', () => {
  it('is not sent without activity', async () => {
    await advanceTime(4 * MINUTE_MS);

    expect(fakeApi.getRequests(KEEP_ALIVE)).toHaveLength(0);
  });

  it('is sent for the first touch of a burst and once more after its last', async () => {
    await simulateActiveMinutes(1);
    await advanceTime(2000);
    await touchScreen();
    await advanceTime(2000);
    await touchScreen();

    await advanceTime(MINUTE_MS);

    expect(fakeApi.getRequests(KEEP_ALIVE)).toHaveLength(2);
  });

  it('skips the throttle when the app goes to the background', async () => {
    await advanceTime(2000);
    await touchScreen();

    await setAppState('background');

    expect(fakeApi.getRequests(KEEP_ALIVE)).toHaveLength(1);
  });

  it('is sent again after a failure', async () => {
    fakeApi.stubError(KEEP_ALIVE);
    await simulateActiveMinutes(1);
    fakeApi.stubResponse(KEEP_ALIVE);

    await advanceTime(MINUTE_MS);

    expect(fakeApi.getRequests(KEEP_ALIVE)).toHaveLength(2);
  });
});

describe.each([
  ['resume', resumeAppAfter],
  ['launch', (afterMs) => relaunchApp({ afterMs })],
])('on %s', (_event, reopenAppAfter) => {
  it('continues within 5 minutes of the last activity', async () => {
    await reopenAppAfter(4 * MINUTE_MS);

    expect(await screen.findByText(TOTAL_VALUE)).toBeOnTheScreen();
  });

  it('asks for the PIN after 5 minutes', async () => {
    await reopenAppAfter(5 * MINUTE_MS);

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });

  it('asks for the PIN when the clock went backwards', async () => {
    await reopenAppAfter(-MINUTE_MS);

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });

  it('shows Sign-in after 30 minutes', async () => {
    await reopenAppAfter(30 * MINUTE_MS);

    expect(await findHeading('Sign in')).toBeOnTheScreen();
  });
});
