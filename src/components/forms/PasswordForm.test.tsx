import { fireEvent, screen } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { pressButton } from '../../../test/userActions';
import { PasswordForm } from './PasswordForm';

it.each([
  ['a timeout', fakeApi.stubTimeout],
  ['a server error', fakeApi.stubError],
])('says that the password may have changed after %s', async (_cause, stubFailure) => {
  stubFailure('POST /auth/change-credential');
  renderWithProviders(<PasswordForm isCurrentPasswordRequired={false} />);
  fireEvent.changeText(screen.getByLabelText('New password'), 'battery-staple-77');
  fireEvent.changeText(screen.getByLabelText('Confirm new password'), 'battery-staple-77');

  await pressButton('Change password');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^We couldn’t confirm the change/);
});
