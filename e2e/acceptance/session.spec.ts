import { expect } from '@playwright/test';

import { enterPin, openApp, openTab, pressButton, signIn } from '../support/app';
import { expectHeading, getField } from '../support/auth';
import { createClient } from '../support/clients';
import { importPortfolio } from '../support/importPortfolio';
import { goOffline, goOnline } from '../support/network';
import { test } from '../support/test';

function getVisibleTotals(page) {
  return page.getByText('£48,250.00').filter({ visible: true });
}

function getOfflineBanner(page) {
  return page.getByText(/^Offline – figures as of .*\d\d:\d\d$/).filter({ visible: true });
}

test.beforeEach(async ({ page }) => {
  const client = await createClient();
  await importPortfolio(client, { cashAccounts: [{ ledger_balance: '48250.00' }] });
  await page.clock.install();
  await signIn(page, client);
  await expect(getVisibleTotals(page).first()).toBeVisible();
  // Lets the cache reach storage.
  await page.clock.runFor(1000);
});

test('check 11: reopening offline shows the cached Dashboard and disables payments', async ({ page }) => {
  await goOffline(page);

  await openApp(page);

  await expect(getVisibleTotals(page).first()).toBeVisible();
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(page.getByRole('button', { name: 'New payment' })).toBeDisabled();
  await openTab(page, 'Payments');
  await expectHeading(page, 'Payments');
  await expect(page.getByRole('button', { name: 'New payment' })).toBeDisabled();
});

test('check 12: five idle minutes lead to PIN entry', async ({ page }) => {
  await page.clock.fastForward('05:00');

  await expectHeading(page, 'Enter your PIN');
  await expect(getVisibleTotals(page)).toHaveCount(0);
});

test('the idle warning lets the client stay signed in', async ({ page }) => {
  await page.clock.fastForward('04:30');

  await pressButton(page, 'Stay signed in');
  await page.clock.fastForward('04:00');

  await expect(page.getByRole('button', { name: 'New payment' })).toBeEnabled();
});

test('PIN entry leads from another tab to the Dashboard', async ({ page }) => {
  await openTab(page, 'Profile');
  await page.clock.fastForward('05:00');

  await enterPin(page);

  await expect(page.getByRole('tab', { name: 'Dashboard', selected: true })).toBeVisible();
});

test('the PIN opens the cache offline after the session has expired', async ({ page }) => {
  await goOffline(page);
  await page.clock.fastForward('31:00');
  await openApp(page);

  await enterPin(page);

  await expect(getVisibleTotals(page).first()).toBeVisible();
});

test('reconnecting enables payments without a tap', async ({ page }) => {
  await goOffline(page);
  await openApp(page);
  await expect(getOfflineBanner(page)).toBeVisible();

  await goOnline(page);

  await expect(page.getByRole('button', { name: 'New payment' })).toBeEnabled();
});

test('an untouched payment form times out, and is still filled in after PIN entry', async ({ page }) => {
  await openTab(page, 'Payments');
  await pressButton(page, 'Dismiss');
  await expect(page.getByRole('button', { name: 'Dismiss' })).toBeHidden();
  await pressButton(page, 'New payment');
  await getField(page, 'Reference').fill('INV 2291');
  // Each step lets the balance poll fire.
  for (let minute = 0; minute < 5; minute += 1) await page.clock.fastForward('01:00');

  await enterPin(page);
  await openTab(page, 'Payments');

  await expect(getField(page, 'Reference')).toHaveValue('INV 2291');
});
