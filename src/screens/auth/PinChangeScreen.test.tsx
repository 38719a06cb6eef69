import { screen } from '@testing-library/react-native';

import { enterPin, PIN, pressButton, startSignIn, TOTAL_VALUE } from '../../../test/appDriver';
import { fakeApi } from '../../../test/fakeApi';

const CHANGE_CREDENTIAL = 'POST /auth/change-credential';

beforeEach(() => startSignIn('pin_change_required'));

async function enterPinTwice() {
  await enterPin();
  await enterPin();
}

it('sends the new PIN without a current one', async () => {
  await enterPinTwice();

  expect(fakeApi.getRequests(CHANGE_CREDENTIAL)[0].body).toEqual({ kind: 'pin', newCredential: PIN });
});

it('leads to the Dashboard', async () => {
  await enterPinTwice();

  expect(await screen.findByText(TOTAL_VALUE)).toBeOnTheScreen();
});

it('explains that the temporary PIN cannot be kept', async () => {
  const fieldErrors = [{ field: 'newCredential', code: 'unchanged', message: 'newCredential is unchanged' }];
  fakeApi.stubError(CHANGE_CREDENTIAL, 422, { code: 'validation_failed', fieldErrors });

  await enterPinTwice();

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a PIN that differs from your last one.');
});

it('warns that signing out needs another temporary PIN', async () => {
  await pressButton('Sign out');

  expect(screen.getByText(/you’ll need to request another/)).toBeOnTheScreen();
});
