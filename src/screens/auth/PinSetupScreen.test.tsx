import { screen } from '@testing-library/react-native';

import { enterPin, findHeading, startSignIn, TOTAL_VALUE } from '../../../test/appDriver';
import { fakeApi } from '../../../test/fakeApi';

beforeEach(() => startSignIn('pin_setup_required'));

it('asks for the PIN a second time', async () => {
  await enterPin();

  expect(await findHeading('Confirm your PIN')).toBeOnTheScreen();
});

it('leads to the Dashboard when both entries match', async () => {
  await enterPin();

  await enterPin();

  expect(await screen.findByText(TOTAL_VALUE)).toBeOnTheScreen();
});

it('starts again when the entries differ', async () => {
  await enterPin('240719');

  await enterPin('240718');

  expect(screen.getByRole('alert')).toHaveTextContent('Those PINs didn’t match. Please start again.');
});

it.each([
  ['777777', /the same digit throughout/],
  ['567890', /a sequence of digits/],
])('refuses %s at the first entry', async (pin, expectedMessage) => {
  await enterPin(pin);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('shows a failed save', async () => {
  fakeApi.stubError('POST /auth/pin');
  await enterPin();

  await enterPin();

  expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong on our side/);
});
