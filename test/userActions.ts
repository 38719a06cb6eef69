import { screen, userEvent } from '@testing-library/react-native';

export async function pressControl(name: string | RegExp, role: string) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl(name, 'button');
}

export async function enterPin(pin: string) {
  for (const digit of pin) await userEvent.press(screen.getByLabelText(digit));
}
