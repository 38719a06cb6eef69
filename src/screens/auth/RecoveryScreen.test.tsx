import { fireEvent, screen } from '@testing-library/react-native';

import {
  fillField,
  findHeading,
  launchApp,
  pressButton,
  startSignIn,
  submitSignIn,
} from '../../../test/appDriver';
import { fakeApi } from '../../../test/fakeApi';

const RECOVER = 'POST /auth/recover';

beforeEach(() => fakeApi.stubResponse(RECOVER));

async function requestTemporaryPassword(dateOfBirth = '23041968') {
  await launchApp();
  await pressButton('Forgot credentials');
  await fillField('User ID', 'ehartley');
  await fillField('Date of birth', dateOfBirth);
  await pressButton('Send temporary password');
}

async function requestTemporaryPin() {
  await startSignIn('pin_required');
  await pressButton('Forgot PIN');
  await fillField('Date of birth', '23041968');
  await pressButton('Send temporary PIN');
}

it('sends the user ID, the ISO date of birth and the kind', async () => {
  await requestTemporaryPassword();

  expect(fakeApi.getRequests(RECOVER)).toMatchObject([
    { body: { externalId: 'ehartley', dateOfBirth: '1968-04-23', kind: 'password' } },
  ]);
});

it('shows the neutral message', async () => {
  await requestTemporaryPassword();

  expect(screen.getByRole('alert')).toHaveTextContent(
    'If the details match, a temporary credential has been sent to your registered e-mail.',
  );
});

it('carries the user ID back to Sign-in', async () => {
  await requestTemporaryPassword();
  await findHeading('Sign in');

  expect(screen.getByLabelText('User ID')).toHaveDisplayValue('ehartley');
});

it('refuses a date that does not exist', async () => {
  await requestTemporaryPassword('31021968');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter your date of birth, like 27/03/1965');
});

it('shows a failure in place of the neutral message', async () => {
  fakeApi.stubTimeout(RECOVER);

  await requestTemporaryPassword();

  expect(screen.getByRole('alert')).toHaveTextContent(/taking longer than usual/);
});

it('returns from PIN entry to Sign-in, and says that the password comes first', async () => {
  await requestTemporaryPin();

  expect(screen.getByText(/Enter your usual password/)).toBeOnTheScreen();
});

it('asks for the temporary PIN after the next password', async () => {
  await requestTemporaryPin();

  await submitSignIn();

  expect(screen.getByText('Use the temporary PIN from the e-mail')).toBeOnTheScreen();
});

it('does not ask another client for the temporary PIN', async () => {
  await requestTemporaryPin();

  await submitSignIn('rmehta');

  expect(screen.getByText('One more step to sign in')).toBeOnTheScreen();
});

it.each([
  ['password', 'PIN', /A temporary PIN won’t unlock your account/],
  ['pin', 'Password', /your PIN stays the same/],
])('explains what follows a %s lockout when %s is chosen', async (lockoutKind, option, expectedMessage) => {
  await launchApp();
  fakeApi.stubError('POST /auth/sign-in', 423, { code: 'account_locked', lockoutKind });
  await submitSignIn();
  await pressButton('Recover access');

  fireEvent.press(screen.getByRole('radio', { name: option }));

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});
