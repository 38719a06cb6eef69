import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { openApp, openTab, pressButton } from '../support/app';
import { createClient } from '../support/clients';
import { goOffline } from '../support/network';
import {
  chooseExecutionDate,
  confirmPayment,
  createPayer,
  decidePayment,
  fillPaymentForm,
  openPaymentForm,
  openPayments,
  submitPayment,
} from '../support/payments';
import { test } from '../support/test';

const getPaymentRow = (page) => page.getByRole('button', { name: /Orchard Gallery Ltd/ });
const getAvailableRow = (page) => page.getByRole('button', { name: /^Available/ });

async function payToday(page) {
  const client = await createPayer();
  await openPaymentForm(page, client);
  await fillPaymentForm(page, '1250');
  await confirmPayment(page);
  return client;
}

test('check 8: a payment over the available balance is rejected', async ({ page }) => {
  const client = await createPayer();
  await submitPayment(client, { amount: '1000.00' });
  await openPaymentForm(page, client);

  await fillPaymentForm(page, '3600');
  const refusal = page.waitForResponse((response) => response.status() === 422);
  await pressButton(page, 'Next');
  await refusal;

  await expect(getAvailableRow(page)).toContainText('£3,500.00');
  await expect(page.getByRole('alert')).toHaveText('Enter £3,500.00 or less');
});

test('check 9: a confirmed payment is listed as submitted and lowers available cash', async ({ page }) => {
  await openPaymentForm(page, await createPayer());
  await fillPaymentForm(page, '1250,50');
  // A payment for today could be queued by another test's run of the job.
  await chooseExecutionDate(page, 3);

  await confirmPayment(page);

  await pressButton(page, 'Done');
  await expect(getPaymentRow(page)).toContainText('£1,250.50Submitted');
  await pressButton(page, 'New payment');
  // £5,000 − £500 − £1,250.50
  await expect(getAvailableRow(page)).toContainText('£3,249.50');
});

test('check 10: the payment notice appears only the first time', async ({ page }) => {
  await openPayments(page, await createClient());
  await expect(page.getByRole('dialog', { name: 'Payments have been updated' })).toBeVisible();
  const dismissal = page.waitForResponse('**/me/payment-notice-seen');
  await pressButton(page, 'Dismiss');
  await dismissal;

  const profile = page.waitForResponse('**/me');
  await openApp(page);
  await openTab(page, 'Payments');
  await profile;

  await expect(page.getByRole('heading', { name: 'No payments yet' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a payment is followed from the form to executed, and has a confirmation', async ({ page }) => {
  const client = await payToday(page);

  await decidePayment(client, 'execute');

  await pressButton(page, 'View payment');
  await expect(page.getByRole('listitem', { name: /^Executed, done/ })).toBeVisible();
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share confirmation');
  expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^%PDF-/);
});

test('a payment is followed from the form to rejected, and shows the reason', async ({ page }) => {
  const client = await payToday(page);

  await decidePayment(client, 'reject', { reason: 'The account is closed.' });

  await pressButton(page, 'Done');
  await expect(getPaymentRow(page)).toContainText('Rejected');
  await getPaymentRow(page).click();
  await expect(page.getByRole('alert')).toContainText('The account is closed.');
});

test('cancelling a scheduled payment releases its cash', async ({ page }) => {
  const client = await createPayer();
  await submitPayment(client);
  await openPayments(page, client);
  await getPaymentRow(page).click();

  await pressButton(page, 'Cancel payment');
  await pressButton(page, 'Yes, cancel it');

  await pressButton(page, 'Pay again');
  await expect(getAvailableRow(page)).toContainText('£4,500.00');
});

test('offline, a payment can be neither started nor cancelled', async ({ page }) => {
  const client = await createPayer();
  await submitPayment(client);
  await openPayments(page, client);
  await getPaymentRow(page).click();
  await expect(page.getByRole('button', { name: 'Cancel payment' })).toBeEnabled();

  await goOffline(page);

  await expect(page.getByRole('button', { name: 'Cancel payment' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Pay again' })).toBeDisabled();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'New payment' })).toBeDisabled();
  await expect(page.getByText('Payments need a connection.')).toBeVisible();
});
