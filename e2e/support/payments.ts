import { expect } from '@playwright/test';

import { TEST_LOGINS, TEST_PIN } from '../../server/dev/seed/testLogins';
import { sendRequest, sendStaffRequest } from './api';
import { enterPin, openTab, pressButton, signIn } from './app';
import { createClient } from './clients';
import { getRelativeDate } from './dates';
import { importPortfolio } from './importPortfolio';
import { failRequests, transformResponses } from './network';

const GALLERY = { name: 'Orchard Gallery Ltd', sortCode: '40-12-76', accountNumber: '31926819' };

/** Creates a client who has dismissed the payment notice. By default £500 of their £5,000 is reserved. */
export async function createPayer(cashAccounts = [{ ledger_balance: '5000', reserved_amount: '500' }]) {
  const client = await createClient();
  await importPortfolio(client, { cashAccounts });
  await sendRequest('POST', '/me/payment-notice-seen', { token: client.token, body: { version: 1 } });
  return client;
}

export function saveBeneficiary({ token }, beneficiary = GALLERY) {
  return sendRequest('POST', '/beneficiaries', { token, body: beneficiary });
}

/** Submits a payment through the API. It is for £1,000 and due in a week by default. */
export async function submitPayment({ token }, overrides = {}) {
  const { items: accounts } = await sendRequest('GET', '/cash-accounts', { token });
  const body = {
    cashAccountId: accounts[0].id,
    beneficiary: GALLERY,
    amount: '1000.00',
    currency: 'GBP',
    reference: 'DEPOSIT',
    executionDate: getRelativeDate(7),
    ...overrides,
  };
  const { id } = await sendRequest('POST', '/payments', { token, body });
  return sendRequest('POST', `/payments/${id}/submit`, { token, body: { pin: TEST_PIN } });
}

/** Runs the job, then finds the client's payment in the staff queue and sends `decision` for it. */
export async function decidePayment(client, decision, body = {}) {
  await sendRequest('POST', '/dev/queue-due-payments');
  const { items } = await sendStaffRequest('GET', '/admin/payments?limit=200');
  const { id } = items.find(({ clientNumber }) => clientNumber === client.clientNumber);
  await sendStaffRequest('POST', `/admin/payments/${id}/${decision}`, body);
}

export async function openPayments(page, client) {
  await signIn(page, client);
  await openTab(page, 'Payments');
}

/** Hides the notice in the response, because Dismiss would change the seeded client. */
export async function openSeededPayments(page) {
  await transformResponses(page, '/me', (profile) => ({ ...profile, paymentNotice: null }));
  await openPayments(page, TEST_LOGINS.established);
}

export async function openPaymentForm(page, client) {
  await openPayments(page, client);
  // An empty list replaces the button that shows while it loads.
  await expect(page.getByRole('heading', { name: /^(No payments yet|In progress)$/ })).toBeVisible();
  await pressButton(page, 'New payment');
}

export async function fillFields(page, textByLabel) {
  for (const [name, text] of Object.entries(textByLabel)) {
    const field = page.getByRole('textbox', { name, exact: true });
    await field.fill(text);
    await field.blur();
  }
}

/** Fills the form of a client who has no saved beneficiary. */
export function fillPaymentForm(page, amount) {
  return fillFields(page, {
    Name: GALLERY.name,
    'Sort code': GALLERY.sortCode,
    'Account number': GALLERY.accountNumber,
    Amount: amount,
    Reference: 'INV 2291',
  });
}

export async function chooseOption(page, pickerName, optionName) {
  await pressButton(page, pickerName);
  await page.getByRole('radio', { name: optionName }).click();
}

export async function chooseExecutionDate(page, dayOffset) {
  await pressButton(page, /^Execution date/);
  await page.locator('input[type=date]').fill(getRelativeDate(dayOffset));
  await pressButton(page, 'Done');
}

export async function confirmPayment(page) {
  await pressButton(page, 'Next');
  await enterPin(page);
  await expect(page.getByRole('heading', { name: 'Payment submitted' })).toBeVisible();
}

/** Leaves a submission and the checks of its status without an answer. */
export function failSubmission(page) {
  return failRequests(page, '/payments/{*,*/submit}', 503, 'service_unavailable');
}
