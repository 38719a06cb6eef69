import { expect } from '@playwright/test';

import { sendRequest } from '../support/api';
import { enterPin, openTab, pressButton, signIn, submitSignIn } from '../support/app';
import { goOffline, goOnline } from '../support/network';
import {
  confirmPayment,
  createPayer,
  failSubmission,
  fillPaymentForm,
  openPaymentForm,
} from '../support/payments';
import { test } from '../support/test';

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
const getAmountField = (page) => page.getByRole('textbox', { name: 'Amount' });

async function listPayments({ token }) {
  const { items } = await sendRequest('GET', '/payments', { token });
  return items;
}

async function openReview(page) {
  const client = await createPayer();
  await page.clock.install();
  await openPaymentForm(page, client);
  await fillPaymentForm(page, '1250');
  await pressButton(page, 'Next');
  await expect(getHeading(page, 'Review')).toBeVisible();
  return client;
}

async function unlockAfterIdleTimeout(page) {
  await page.clock.fastForward('05:00');
  await expect(getHeading(page, 'Enter your PIN')).toBeVisible();
  await enterPin(page);
}

test('a payment of the whole balance whose reply is lost is found, and exists once', async ({ page }) => {
  const client = await createPayer();
  await openPaymentForm(page, client);
  await fillPaymentForm(page, '4500');
  await page.route('**/payments/*/submit', async (route) => {
    await route.fetch();
    await route.abort();
  });

  await confirmPayment(page);

  expect(await listPayments(client)).toMatchObject([{ amount: '4500.00' }]);
});

test('a half-filled payment survives an idle timeout', async ({ page }) => {
  await page.clock.install();
  await signIn(page, await createPayer());
  await pressButton(page, 'New payment');
  await fillPaymentForm(page, '1250');

  await unlockAfterIdleTimeout(page);

  await pressButton(page, 'New payment');
  await expect(getAmountField(page)).toHaveValue('1,250.00');
});

test('Review survives an idle timeout, without the PIN digits typed before it', async ({ page }) => {
  await openReview(page);
  await enterPin(page, '99');

  await unlockAfterIdleTimeout(page);

  await openTab(page, 'Payments');
  await enterPin(page);
  await expect(getHeading(page, 'Payment submitted')).toBeVisible();
});

test('Review survives a lost connection', async ({ page }) => {
  await openReview(page);
  await goOffline(page);
  await expect(page.getByRole('button', { name: '1', exact: true })).toBeDisabled();

  await goOnline(page);

  await enterPin(page);
  await expect(getHeading(page, 'Payment submitted')).toBeVisible();
});

test('New payment on the Dashboard never reopens the form of an unanswered payment', async ({ page }) => {
  await openReview(page);
  await failSubmission(page);
  await enterPin(page);
  await expect(getHeading(page, 'Checking your payment')).toBeVisible();
  await unlockAfterIdleTimeout(page);

  await pressButton(page, 'New payment');

  await expect(getAmountField(page)).toHaveValue('');
});

test('a session that expires on Review leaves no payment', async ({ page }) => {
  const client = await openReview(page);

  await page.clock.fastForward('30:00');

  await submitSignIn(page, client.externalId);
  await enterPin(page);
  await openTab(page, 'Payments');
  await expect(getHeading(page, 'No payments yet')).toBeVisible();
});
