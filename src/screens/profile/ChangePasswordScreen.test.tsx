import { fireEvent, screen } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { renderProfileTab } from '../../../test/renderProfileTab';
import { pressButton } from '../../../test/userActions';
import { createSessionStatus } from '../../../test/sessionFactories';

async function fillPasswordForm() {
  const view = await renderProfileTab();
  await pressButton('Change password');
  fireEvent.changeText(screen.getByLabelText('Current password'), 'correct-horse-42');
  fireEvent.changeText(screen.getByLabelText('New password'), 'battery-staple-77');
  fireEvent.changeText(screen.getByLabelText('Confirm new password'), 'battery-staple-77');
  return view;
}

beforeEach(() => fakeApi.stubResponse('POST /auth/change-credential', createSessionStatus('active')));

it('sends the current and the new password', async () => {
  await fillPasswordForm();

  await pressButton('Change password');

  expect(fakeApi.getRequests('POST /auth/change-credential')).toMatchObject([
    { body: { kind: 'password', currentCredential: 'correct-horse-42', newCredential: 'battery-staple-77' } },
  ]);
});

it('returns to Profile after the change', async () => {
  await fillPasswordForm();

  await pressButton('Change password');

  expect(await screen.findByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
});

it('shows the attempts remaining after a wrong current password', async () => {
  await fillPasswordForm();
  fakeApi.stubError('POST /auth/change-credential', 422, {
    code: 'incorrect_password',
    attemptsRemaining: 4,
  });

  await pressButton('Change password');

  expect(await screen.findByText('Incorrect password. 4 attempts remaining.')).toBeOnTheScreen();
});

it('discards the typed passwords when the app locks', async () => {
  const { lockSession } = await fillPasswordForm();

  await lockSession();

  expect(screen.queryByDisplayValue('correct-horse-42', { includeHiddenElements: true })).toBeNull();
});
