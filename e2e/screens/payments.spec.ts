import { TEST_LOGINS } from '../../server/dev/seed/testLogins';
import { pressButton } from '../support/app';
import { captureState } from '../support/captureState';
import { failRequests, goOffline, restoreRequests, suspendRequests } from '../support/network';
import { createPayer, openPayments, openSeededPayments } from '../support/payments';
import { test } from '../support/test';

test('payment notice', async ({ page }) => {
  await openPayments(page, TEST_LOGINS.established);
  await captureState(page, 'payments-notice', 'Payments have been updated');
});

test('payment list and details', async ({ page }) => {
  await openSeededPayments(page);
  await captureState(page, 'payments-list', 'Completed');
  for (const status of ['Pending', 'Executed', 'Rejected', 'Cancelled', 'Submitted']) {
    await page.getByRole('button', { name: status }).first().click();
    await captureState(page, `payments-detail-${status.toLowerCase()}`, 'Pay again');
    await pressButton(page, 'Back');
  }
  await pressButton(page, /Submitted/);
  await pressButton(page, 'Cancel payment');
  await captureState(page, 'payments-cancel-dialog', 'Cancel this payment?');
  await goOffline(page);
  await captureState(page, 'payments-detail-offline', 'These actions need a connection.');
  await pressButton(page, 'Back');
  await captureState(page, 'payments-list-offline', 'Payments need a connection.');
});

test('payments while loading', async ({ page }) => {
  await suspendRequests(page, '/{payments,cash-accounts}');
  await openSeededPayments(page);
  await captureState(page, 'payments-list-loading', 'Beneficiaries');
  await pressButton(page, 'New payment');
  await captureState(page, 'payments-form-loading', 'New payment');
});

test('payment screens that cannot load', async ({ page }) => {
  await suspendRequests(page, '/payments/*');
  await failRequests(page, '/beneficiaries');
  await openSeededPayments(page);
  await pressButton(page, /Rejected/);
  await captureState(page, 'payments-detail-loading', /^Payment$/);
  await pressButton(page, 'Back');
  await pressButton(page, 'Beneficiaries');
  await captureState(page, 'payments-beneficiaries-error', 'We couldn’t load your beneficiaries');
  await pressButton(page, 'Back');
  await pressButton(page, 'New payment');
  await captureState(page, 'payments-form-load-error', 'We couldn’t start your payment');
});

test('payments without data', async ({ page }) => {
  await failRequests(page, '/payments');
  await openPayments(page, await createPayer([]));
  await captureState(page, 'payments-list-error', 'We couldn’t load your payments');
  await restoreRequests(page);
  await pressButton(page, 'Retry');
  await captureState(page, 'payments-list-empty', 'No payments yet');
  await pressButton(page, 'New payment');
  await captureState(page, 'payments-form-no-accounts', 'No cash accounts');
  await pressButton(page, 'Back');
  await pressButton(page, 'Beneficiaries');
  await captureState(page, 'payments-beneficiaries-empty', 'No beneficiaries yet');
});

test('beneficiaries', async ({ page }) => {
  await openSeededPayments(page);
  await pressButton(page, 'Beneficiaries');
  await captureState(page, 'payments-beneficiaries', 'Orchard Gallery Ltd');
  await pressButton(page, 'Add beneficiary');
  await pressButton(page, 'Save');
  await captureState(page, 'payments-beneficiary-errors', 'Enter a 6-digit sort code');
  await pressButton(page, 'Back');
  await pressButton(page, /Atelier Morel/);
  await captureState(page, 'payments-beneficiary-edit', 'Edit beneficiary');
  await pressButton(page, 'Delete beneficiary');
  await captureState(page, 'payments-beneficiary-delete-dialog', 'Delete this beneficiary?');
});
