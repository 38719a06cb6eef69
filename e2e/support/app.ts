import { expect } from '@playwright/test';

import { TEST_PASSWORD, TEST_PIN } from '../../server/dev/seed/testLogins';
import { getApiUrl } from './api';
import { PREVIEW_ORIGIN } from './test';

/** Opens or reopens the app. Stored data survives, as it does on a phone. */
export async function openApp(page) {
  await page.goto(`${PREVIEW_ORIGIN}/?apiUrl=${getApiUrl()}`);
}

export async function pressButton(page, name) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function submitSignIn(page, externalId, password = TEST_PASSWORD) {
  await page.getByLabel('User ID', { exact: true }).fill(externalId);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(page, 'Sign in');
}

export async function enterPin(page, pin = TEST_PIN) {
  for (const digit of pin) await pressButton(page, digit);
}

/** Opens the app and signs in as `client`, which is one of TEST_LOGINS or the result of createClient. */
export async function signIn(page, client) {
  await openApp(page);
  await submitSignIn(page, client.externalId);
  await expect(page.getByRole('heading', { name: 'Enter your PIN' })).toBeVisible();
  await enterPin(page);
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}
