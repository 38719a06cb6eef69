import { screen } from '@testing-library/react-native';

import { enterPin, findHeading, PIN, pressButton, startSignIn, TOTAL_VALUE } from '../../../test/appDriver';
import { fakeApi } from '../../../test/fakeApi';
import { createSessionStatus } from '../../../test/sessionFactories';

const SUBMIT_PIN = 'POST /auth/pin';

beforeEach(() => startSignIn('pin_required'));

it('submits with the sixth digit, under the session’s token', async () => {
  await enterPin();

  expect(fakeApi.getRequests(SUBMIT_PIN)).toMatchObject([
    { body: { pin: PIN }, authorization: 'Bearer token-1' },
  ]);
});

it('leads to the Dashboard', async () => {
  await enterPin();

  expect(await screen.findByText(TOTAL_VALUE)).toBeOnTheScreen();
});

it('says how many attempts remain after a wrong PIN', async () => {
  fakeApi.stubError(SUBMIT_PIN, 422, { code: 'incorrect_pin', attemptsRemaining: 4 });

  await enterPin();

  expect(screen.getByRole('alert')).toHaveTextContent('Incorrect PIN. 4 attempts remaining.');
});

it('shows the lock message after the last wrong PIN', async () => {
  fakeApi.stubError(SUBMIT_PIN, 423, { code: 'account_locked', lockoutKind: 'pin' });

  await enterPin();

  expect(screen.getByRole('alert')).toHaveTextContent(/Your account is locked/);
});

it('forces a change after a temporary PIN', async () => {
  fakeApi.stubResponse(SUBMIT_PIN, createSessionStatus('pin_change_required'));

  await enterPin();

  expect(await findHeading('Choose a new PIN')).toBeOnTheScreen();
});

it('signs out after a confirmation', async () => {
  await pressButton('Sign out');
  await findHeading('Sign out?');

  await pressButton('Sign out');

  expect(await findHeading('Sign in')).toBeOnTheScreen();
});
