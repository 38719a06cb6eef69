import { expect } from '@playwright/test';

import { enterPin, pressButton } from '../support/app';
import { captureState } from '../support/captureState';
import { goOffline, restoreRequests } from '../support/network';
import {
  chooseExecutionDate,
  chooseOption,
  createPayer,
  failSubmission,
  fillFields,
  fillPaymentForm,
  openPaymentForm,
  openSeededPayments,
  saveBeneficiary,
  submitPayment,
} from '../support/payments';
import { test } from '../support/test';

test('payment form', async ({ page }) => {
  await openSeededPayments(page);
  await pressButton(page, 'New payment');
  await captureState(page, 'payments-form', 'Choose a beneficiary');
  await pressButton(page, /^Pay from/);
  await captureState(page, 'payments-form-accounts', 'Pay from');
  await pressButton(page, 'Close');
  await pressButton(page, /^Pay to/);
  await captureState(page, 'payments-form-beneficiaries', 'Pay to');
  await page.getByRole('radio', { name: 'New beneficiary' }).click();
  await pressButton(page, /^Available/);
  await captureState(page, 'payments-form-new-beneficiary', 'Account balance');
  await pressButton(page, 'Back');
  await captureState(page, 'payments-form-discard-dialog', 'Discard this payment?');
  await pressButton(page, 'Keep editing');
  await goOffline(page);
  await captureState(page, 'payments-form-offline', 'Not live');
});

test('paying again while the payment is in progress', async ({ page }) => {
  await openSeededPayments(page);
  await pressButton(page, /Submitted/);
  await pressButton(page, 'Pay again');
  await captureState(page, 'payments-form-pay-again', 'This will be a second payment.');
  await pressButton(page, 'Next');
  await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible();
  await goOffline(page);
  await captureState(page, 'payments-review-offline', 'Payments need a connection.');
});

test('payment from form to result', async ({ page }) => {
  const client = await createPayer([{ ledger_balance: '86420.15' }]);
  await saveBeneficiary(client);
  await openPaymentForm(page, client);
  await chooseOption(page, /^Pay to/, 'Orchard Gallery Ltd');
  await fillFields(page, { Amount: '92500', Reference: 'INV 2291' });
  await chooseExecutionDate(page, 3);
  await captureState(page, 'payments-form-error', 'Enter £86,420.15 or less');
  await fillFields(page, { Amount: '12500' });
  await pressButton(page, 'Next');
  await captureState(page, 'payments-review', 'Enter your PIN to confirm');
  await enterPin(page, '913570');
  await captureState(page, 'payments-review-wrong-pin', '4 attempts remaining');
  await enterPin(page);
  await captureState(page, 'payments-result', '£73,920.15');
});

test('payment that is refused, then unanswered', async ({ page }) => {
  const client = await createPayer();
  await openPaymentForm(page, client);
  await fillPaymentForm(page, '4000');
  await pressButton(page, 'Next');
  await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible();
  await submitPayment(client);
  await enterPin(page);
  await captureState(page, 'payments-review-refused', 'This payment hasn’t been sent');
  await pressButton(page, 'Edit payment');
  await fillFields(page, { Amount: '1000' });
  await pressButton(page, 'Next');
  await failSubmission(page);
  await enterPin(page);
  await captureState(page, 'payments-review-checking', 'Checking your payment');
  await pressButton(page, 'Back');
  await captureState(page, 'payments-review-leave-dialog', 'We’re still checking');
  await pressButton(page, 'Stay here');
  await restoreRequests(page);
  await captureState(page, 'payments-review-not-received', 'We haven’t received it yet');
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
  await captureState(page, 'payments-form-extreme', 'You’ll see the cost in GBP');
  await pressButton(page, 'Next');
  await captureState(page, 'payments-review-extreme', 'Check the details');
  await pressButton(page, 'Confirm with PIN');
  await captureState(page, 'payments-review-extreme-keypad', 'Enter your PIN to confirm');
  await enterPin(page);
  await captureState(page, 'payments-result-extreme', 'Payment submitted');
  await pressButton(page, 'Done');
  await captureState(page, 'payments-list-extreme', 'In progress');
});
