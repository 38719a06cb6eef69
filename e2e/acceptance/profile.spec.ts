import { expect } from '@playwright/test';

import { TEST_PASSWORD } from '../../server/dev/seed/testLogins';
import { enterPin, openApp, openTab, pressButton, signIn, submitSignIn } from '../support/app';
import { createClient } from '../support/clients';
import { importPortfolio } from '../support/importPortfolio';
import { goOffline } from '../support/network';
import { test } from '../support/test';

const NEW_PASSWORD = 'battery-staple-77';
const NEW_PIN = '730158';

async function openProfile(page, client) {
  await signIn(page, client);
  await openTab(page, 'Profile');
}

async function enterPinUnder(page, heading, pin) {
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  await enterPin(page, pin);
}

async function changePin(page) {
  await pressButton(page, 'Change PIN');
  await enterPinUnder(page, 'Change your PIN');
  await enterPinUnder(page, 'Choose a new PIN', NEW_PIN);
  await enterPinUnder(page, 'Confirm your PIN', NEW_PIN);
  await expect(page.getByText('Your PIN has been changed')).toBeVisible();
}

async function signOut(page) {
  await pressButton(page, 'Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
}

test('a new reporting currency converts the Dashboard at once', async ({ page }) => {
  const client = await createClient();
  await importPortfolio(client, { holdings: [{ market_value_local: '85000' }] });
  await openProfile(page, client);

  await pressButton(page, 'Reporting currency, GBP');
  await page.getByRole('radio', { name: 'USD' }).click();
  await openTab(page, 'Dashboard');

  // 85,000 GBP ÷ 0.85 GBP/EUR × 1.08 USD/EUR
  await expect(page.getByText('$108,000.00').first()).toBeVisible();
});

test('the chosen appearance survives a restart', async ({ page }) => {
  await openProfile(page, await createClient());
  await pressButton(page, 'Appearance, System');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await openApp(page);
  await openTab(page, 'Profile');

  await expect(page.getByRole('button', { name: 'Appearance, Dark' })).toBeVisible();
});

test('a changed password works at the next sign-in', async ({ page }) => {
  const client = await createClient();
  await openProfile(page, client);
  await pressButton(page, 'Change password');
  await page.getByLabel('Current password', { exact: true }).fill(TEST_PASSWORD);
  await page.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD);
  await page.getByLabel('Confirm new password', { exact: true }).fill(NEW_PASSWORD);
  await pressButton(page, 'Change password');
  await signOut(page);

  await submitSignIn(page, client.externalId, NEW_PASSWORD);

  await expect(page.getByRole('heading', { name: 'Enter your PIN' })).toBeVisible();
});

test('a changed PIN works at the next sign-in', async ({ page }) => {
  const client = await createClient();
  await openProfile(page, client);
  await changePin(page);
  await signOut(page);

  await submitSignIn(page, client.externalId);
  await enterPinUnder(page, 'Enter your PIN', NEW_PIN);

  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test('a changed PIN opens the saved figures offline', async ({ page }) => {
  const client = await createClient();
  await importPortfolio(client, { holdings: [{ market_value_local: '85000' }] });
  await page.clock.install();
  await openProfile(page, client);
  await changePin(page);
  await goOffline(page);
  await page.clock.fastForward('06:00');

  await enterPinUnder(page, 'Enter your PIN', NEW_PIN);

  await expect(page.getByText('£85,000.00').first()).toBeVisible();
});

test('recent activity lists a PIN change', async ({ page }) => {
  await openProfile(page, await createClient());
  await changePin(page);

  await pressButton(page, 'Recent activity');

  await expect(page.getByText('PIN changed', { exact: true })).toBeVisible();
});

test('the legal notices open without a connection', async ({ page }) => {
  await openProfile(page, await createClient());
  await goOffline(page);

  await pressButton(page, 'Legal notices');
  await page.getByRole('button', { name: 'Investment risk' }).click();

  await expect(page.getByRole('heading', { name: 'Your capital is at risk' })).toBeVisible();
});
