import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/renderWithProviders';
import { TextField } from './TextField';

it('hides a secret by default', () => {
  renderWithProviders(<TextField label="Password" value="secret" isSecret />);

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});

it('reveals a secret on request', () => {
  renderWithProviders(<TextField label="Password" value="secret" isSecret />);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('counts characters against the limit', () => {
  renderWithProviders(<TextField label="Reference" value="INV 2291" characterLimit={18} />);

  expect(screen.getByText('8/18')).toBeOnTheScreen();
});

it('hides the hint while there is an error', () => {
  renderWithProviders(
    <TextField label="Reference" value="" hint="The payee sees this" error="Enter a reference" />,
  );

  expect(screen.queryByText('The payee sees this')).not.toBeOnTheScreen();
});
