import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { renderWithProviders } from '../../../test/renderWithProviders';
import { PinInput } from './PinInput';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.resolve()),
}));

function renderPinInput(result) {
  const onSubmit = jest.fn(() => result);
  renderWithProviders(<PinInput variant="gradient" onSubmit={onSubmit} />);
  return onSubmit;
}

async function pressKeys(names) {
  for (const name of names) await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

it('submits with the sixth digit', async () => {
  const onSubmit = renderPinInput(true);

  await pressKeys('204816');

  expect(onSubmit.mock.calls).toEqual([['204816']]);
});

it('deletes the last digit', async () => {
  const onSubmit = renderPinInput(true);

  await pressKeys([...'209', 'Delete', ...'4816']);

  expect(onSubmit).toHaveBeenCalledWith('204816');
});

it('ignores keys while the PIN is being checked', async () => {
  const onSubmit = renderPinInput(new Promise(jest.fn()));

  await pressKeys([...'204816', 'Delete', '7']);

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

it('clears the dots after a refused PIN', async () => {
  renderPinInput(false);

  await pressKeys('204816');

  expect(screen.getByLabelText('0 of 6 digits entered')).toBeOnTheScreen();
});

it('plays the error haptic after a refused PIN', async () => {
  renderPinInput(false);

  await pressKeys('204816');

  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Error);
});
