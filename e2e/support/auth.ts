import { expect } from '@playwright/test';

import { getApiUrl } from './api';
import { pressButton } from './app';

export const NEUTRAL_MESSAGE =
  'If the details match, a temporary credential has been sent to your registered e-mail.';

export function expectHeading(page, name) {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** A role query leaves out the fields of the screen beneath. */
export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function lockClient({ externalId }) {
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await fetch(`${getApiUrl()}/auth/sign-in`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ externalId, password: 'wrong password 1' }),
    });
  }
}

/** Fills in the open recovery screen. `kindLabel` is "password" or "PIN". */
export async function submitRecovery(page, { externalId, dateOfBirth }, kindLabel) {
  await expectHeading(page, 'Recover access');
  await getField(page, 'User ID').fill(externalId);
  await getField(page, 'Date of birth').pressSequentially(dateOfBirth.split('-').reverse().join(''));
  await pressButton(page, `Send temporary ${kindLabel}`);
  await expect(page.getByText(NEUTRAL_MESSAGE, { exact: true })).toBeVisible();
}

export async function submitNewPassword(page, password) {
  await getField(page, 'New password').fill(password);
  await getField(page, 'Confirm new password').fill(password);
  await pressButton(page, 'Change password');
}
