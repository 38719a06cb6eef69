import { screen } from '@testing-library/react-native';

import { findHeading, launchApp, pressButton, startSignIn, submitSignIn } from '../../../test/appDriver';
import { fakeApi } from '../../../test/fakeApi';

const SIGN_IN = 'POST /auth/sign-in';

async function submitRefusedSignIn(status, error, externalId = 'ehartley') {
  await launchApp();
  fakeApi.stubError(SIGN_IN, status, error);
  await submitSignIn(externalId);
}

it.each([
  ['pin_required', 'Enter your PIN'],
  ['pin_setup_required', 'Create your PIN'],
  ['password_change_required', 'Choose a new password'],
])('leads from the state %s to "%s"', async (sessionState, expectedHeading) => {
  await startSignIn(sessionState);

  expect(await findHeading(expectedHeading)).toBeOnTheScreen();
});

it('names each empty field', async () => {
  await launchApp();

  await pressButton('Sign in');

  const messages = screen.getAllByRole('alert').map((alert) => alert.props.children);
  expect(messages).toEqual(['Enter your user ID', 'Enter your password']);
});

it('trims the user ID', async () => {
  await submitRefusedSignIn(401, { code: 'invalid_credentials' }, ' ehartley ');

  expect(fakeApi.getRequests(SIGN_IN)).toMatchObject([{ body: { externalId: 'ehartley' } }]);
});

it.each([
  [
    401,
    { code: 'invalid_credentials', attemptsRemaining: 1 },
    /Incorrect user ID or password. 1 attempt remaining/,
  ],
  [423, { code: 'account_locked', lockoutKind: 'password' }, /Your account is locked.*temporary password/],
  [423, { code: 'account_locked', lockoutKind: 'pin' }, /Your account is locked.*temporary PIN/],
  [423, { code: 'account_suspended' }, /suspended. Please contact your relationship manager/],
  [429, { code: 'rate_limited' }, /Wait a minute/],
  [500, { code: 'internal_error' }, /Something went wrong on our side/],
])('explains the refusal %i %j', async (status, error, expectedMessage) => {
  await submitRefusedSignIn(status, error);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('says when the bank cannot be reached', async () => {
  await launchApp();
  fakeApi.setReachable(false);

  await submitSignIn();

  expect(screen.getByRole('alert')).toHaveTextContent(/Check your connection/);
});

it('clears a wrong password', async () => {
  await submitRefusedSignIn(401, { code: 'invalid_credentials' });

  expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
});

it('keeps the password after a server error', async () => {
  await submitRefusedSignIn(500, {});

  expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse 1');
});

it.each([
  ['password', 'Password'],
  ['pin', 'PIN'],
])('preselects the kind of a %s lockout in recovery', async (lockoutKind, expectedOption) => {
  await submitRefusedSignIn(423, { code: 'account_locked', lockoutKind });

  await pressButton('Recover access');

  expect(screen.getByRole('radio', { name: expectedOption })).toBeChecked();
});

it('offers no recovery from a suspension', async () => {
  await submitRefusedSignIn(423, { code: 'account_suspended' });

  expect(screen.queryByRole('button', { name: 'Recover access' })).toBeNull();
});
