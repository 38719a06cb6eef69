import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  fillField,
  findHeading,
  MINUTE_MS,
  pressButton,
  startSignIn,
  TOTAL_VALUE,
} from '../../../test/appDriver';
import { fakeApi } from '../../../test/fakeApi';
import { createSessionStatus } from '../../../test/sessionFactories';

const CHANGE_CREDENTIAL = 'POST /auth/change-credential';

beforeEach(() => startSignIn('password_change_required'));

async function submitPassword(password = 'orchard lane 42', confirmation = password) {
  await fillField('New password', password);
  await fillField('Confirm new password', confirmation);
  await pressButton('Change password');
}

it('ticks off the rules that the typed password meets', async () => {
  await fillField('New password', 'orchard');

  const metRules = screen.getAllByRole('listitem', { name: /, met$/ });
  expect(metRules.map((rule) => rule.props['aria-label'])).toEqual(['At least one letter, met']);
});

it.each([
  ['orchard42', 'Enter at least 10 characters'],
  ['1234567890', 'Include a letter'],
  ['orchard lane', 'Include a digit'],
  [`${'a'.repeat(128)}1`, 'Enter 128 characters or fewer'],
])('refuses the password %s', async (password, expectedMessage) => {
  await submitPassword(password);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('refuses a confirmation that differs', async () => {
  await submitPassword('orchard lane 42', 'orchard lane 43');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter the same password again');
});

it('sends the password untrimmed and without a current one', async () => {
  await submitPassword(' orchard lane 42 ');

  const [request] = fakeApi.getRequests(CHANGE_CREDENTIAL);
  expect(request.body).toEqual({ kind: 'password', newCredential: ' orchard lane 42 ' });
});

it('shows the server’s field error in the client’s words', async () => {
  const fieldErrors = [{ field: 'newCredential', code: 'unchanged', message: 'newCredential is unchanged' }];
  fakeApi.stubError(CHANGE_CREDENTIAL, 422, { code: 'validation_failed', fieldErrors });

  await submitPassword();

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a password that differs from your last one');
});

it('leads to the Dashboard', async () => {
  await submitPassword();

  expect(await screen.findByText(TOTAL_VALUE)).toBeOnTheScreen();
});

it('leads to PIN setup for a client who never had a PIN', async () => {
  fakeApi.stubResponse(CHANGE_CREDENTIAL, createSessionStatus('pin_setup_required'));

  await submitPassword();

  expect(await findHeading('Create your PIN')).toBeOnTheScreen();
});

it('returns to Sign-in after 5 idle minutes, so that idling cannot skip the change', async () => {
  await advanceTime(5 * MINUTE_MS);

  expect(await findHeading('Sign in')).toBeOnTheScreen();
});
