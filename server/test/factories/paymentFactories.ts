import { clock } from '../testClock.js';
import { insertRow } from '../testDatabase.js';
import { createSignedInClient } from './accessFactories.js';
import { createCashAccount, createPortfolio } from './portfolioFactories.js';

export const UK_BENEFICIARY = { name: 'Orchard Gallery Ltd', sortCode: '401276', accountNumber: '31926819' };

/** Returns a signed-in client with one cash account, which holds £5,000 by default. */
export async function createPayer(accountOverrides = {}) {
  const client = await createSignedInClient();
  const account = await createCashAccount(await createPortfolio(client), accountOverrides);
  return { client, account };
}

export function createBeneficiary(client, overrides = {}) {
  return insertRow('beneficiaries', {
    userId: client.id,
    ...UK_BENEFICIARY,
    createdAt: clock.now(),
    ...overrides,
  });
}

/** Inserts a payment without a history. It is for £1,000, submitted now and due today by default. */
export function createPayment(
  { client, account },
  { status = 'submitted', amount = '1000.00', ...overrides } = {},
) {
  return insertRow('payments', {
    userId: client.id,
    cashAccountId: account.id,
    beneficiaryName: UK_BENEFICIARY.name,
    sortCode: UK_BENEFICIARY.sortCode,
    accountNumber: UK_BENEFICIARY.accountNumber,
    amount,
    currency: account.currency,
    debitAmount: amount,
    reference: 'INV 2291',
    executionDate: '2027-01-08',
    status,
    rejectReason: status === 'rejected' ? 'The account is closed.' : null,
    createdAt: clock.now(),
    submittedAt: status === 'draft' ? null : clock.now(),
    bookedAt: status === 'executed' ? clock.now() : null,
    ...overrides,
  });
}

export function createPaymentNotice(overrides = {}) {
  const highlights = [{ icon: 'calendar', title: 'Schedule ahead', description: 'Choose a later date' }];
  return insertRow('payment_notices', {
    version: 1,
    title: 'Payments have been updated',
    highlights: JSON.stringify(highlights),
    ...overrides,
  });
}
