import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../../server/dev/seed/testLogins';
import { enterPin, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import {
  failRequests,
  goOffline,
  restoreRequests,
  suspendRequests,
  transformResponses,
} from '../support/network';
import {
  chooseExecutionDate,
  chooseOption,
  createPayer,
  fillFields,
  fillPaymentForm,
  openPaymentForm,
  openPayments,
  saveBeneficiary,
  submitPayment,
} from '../support/payments';
import { test } from '../support/test';

async function captureState(page, name, expectedText) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `payments-${name}`);
}

/** Hides the notice in the response, because Dismiss would change the seeded client. */
async function openSeededPayments(page) {
  await transformResponses(page, '/me', (profile) => ({ ...profile, paymentNotice: null }));
  await openPayments(page, TEST_LOGINS.established);
}

test('payment notice', async ({ page }) => {
  await openPayments(page, TEST_LOGINS.established);
  await captureState(page, 'notice', 'Payments have been updated');
});

test('payment list and details', async ({ page }) => {
  await openSeededPayments(page);
  await captureState(page, 'list', 'Completed');
  for (const status of ['Pending', 'Executed', 'Rejected', 'Cancelled', 'Submitted']) {
    await page.getByRole('button', { name: status }).first().click();
    await captureState(page, `detail-${status.toLowerCase()}`, 'Pay again');
    await pressButton(page, 'Back');
  }
  await pressButton(page, /Submitted/);
  await pressButton(page, 'Cancel payment');
  await captureState(page, 'cancel-dialog', 'Cancel this payment?');
  await goOffline(page);
  await captureState(page, 'detail-offline', 'These actions need a connection.');
  await pressButton(page, 'Back');
  await captureState(page, 'list-offline', 'Payments need a connection.');
});

test('payments while loading', async ({ page }) => {
  await suspendRequests(page, '/{payments,cash-accounts}');
  await openSeededPayments(page);
  await captureState(page, 'list-loading', 'Beneficiaries');
  await pressButton(page, 'New payment');
  await captureScreen(page, 'payments-form-loading');
});

test('payments without data', async ({ page }) => {
  await failRequests(page, '/payments');
  await openPayments(page, await createPayer([]));
  await captureState(page, 'list-error', 'We couldn’t load your payments');
  await restoreRequests(page);
  await pressButton(page, 'Retry');
  await captureState(page, 'list-empty', 'No payments yet');
  await pressButton(page, 'New payment');
  await captureState(page, 'form-no-accounts', 'No cash accounts');
  await pressButton(page, 'Back');
  await pressButton(page, 'Beneficiaries');
  await captureState(page, 'beneficiaries-empty', 'No beneficiaries yet');
});

test('beneficiaries', async ({ page }) => {
  await openSeededPayments(page);
  await pressButton(page, 'Beneficiaries');
  await captureState(page, 'beneficiaries', 'Orchard Gallery Ltd');
  await pressButton(page, 'Add beneficiary');
  await pressButton(page, 'Save');
  await captureState(page, 'beneficiary-errors', 'Enter a 6-digit sort code');
  await pressButton(page, 'Back');
  await pressButton(page, /Atelier Morel/);
  await captureState(page, 'beneficiary-edit', 'Edit beneficiary');
  await pressButton(page, 'Delete beneficiary');
  await captureState(page, 'beneficiary-delete-dialog', 'Delete this beneficiary?');
});

test('payment form', async ({ page }) => {
  await openSeededPayments(page);
  await pressButton(page, 'New payment');
  await captureState(page, 'form', 'Choose a beneficiary');
  await pressButton(page, /^Pay from/);
  await captureState(page, 'form-accounts', 'Pay from');
  await pressButton(page, 'Close');
  await pressButton(page, /^Pay to/);
  await captureState(page, 'form-beneficiaries', 'Pay to');
  await page.getByRole('radio', { name: 'New beneficiary' }).click();
  await pressButton(page, /^Available/);
  await captureState(page, 'form-new-beneficiary', 'Account balance');
  await pressButton(page, 'Back');
  await captureState(page, 'form-discard-dialog', 'Discard this payment?');
  await pressButton(page, 'Keep editing');
  await goOffline(page);
  await captureState(page, 'form-offline', 'Not live');
});

test('payment from form to result', async ({ page }) => {
  const client = await createPayer([{ ledger_balance: '86420.15' }]);
  await saveBeneficiary(client);
  await openPaymentForm(page, client);
  await chooseOption(page, /^Pay to/, 'Orchard Gallery Ltd');
  await fillFields(page, { Amount: '92500', Reference: 'INV 2291' });
  await chooseExecutionDate(page, 3);
  await captureState(page, 'form-error', 'Enter £86,420.15 or less');
  await fillFields(page, { Amount: '12500' });
  await pressButton(page, 'Next');
  await captureState(page, 'review', 'Enter your PIN to confirm');
  await enterPin(page, '913570');
  await captureState(page, 'review-wrong-pin', '4 attempts remaining');
  await enterPin(page);
  await captureState(page, 'result', '£73,920.15');
});

test('payment that is refused, then unanswered', async ({ page }) => {
  const client = await createPayer();
  await openPaymentForm(page, client);
  await fillPaymentForm(page, '4000');
  await pressButton(page, 'Next');
  await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible();
  await submitPayment(client);
  await enterPin(page);
  await captureState(page, 'review-refused', 'This payment hasn’t been sent');
  await pressButton(page, 'Edit payment');
  await fillFields(page, { Amount: '1000' });
  await pressButton(page, 'Next');
  await failRequests(page, '/payments/{*,*/submit}', 503, 'service_unavailable');
  await enterPin(page);
  await captureState(page, 'review-checking', 'Checking your payment');
});

test('payment with extreme values', async ({ page }) => {
  await openPaymentForm(page, await createPayer([{ ledger_balance: '148000000' }]));
  await page.getByRole('tab', { name: 'International' }).click();
  await chooseOption(page, /^Currency/, 'EUR');
  await fillFields(page, {
    Name: 'Société Civile Immobilière des Vignobles de Saint-Émilion SA',
    IBAN: 'fr14 2004 1010 0505 0001 3m02 606',
    BIC: 'psstfrpp',
    Amount: '148000000',
    Reference: 'COMPLETION LOT 204',
  });
  await captureState(page, 'form-extreme', 'You’ll see the cost in GBP');
  await pressButton(page, 'Next');
  await captureState(page, 'review-extreme', 'Check the details');
  await pressButton(page, 'Confirm with PIN');
  await captureState(page, 'review-extreme-keypad', 'Enter your PIN to confirm');
  await enterPin(page);
  await captureState(page, 'result-extreme', 'Payment submitted');
  await pressButton(page, 'Done');
  await captureState(page, 'list-extreme', 'In progress');
});
