import { screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function enterPin(pin: string) {
  for (const digit of pin) await userEvent.press(screen.getByLabelText(digit));
}
