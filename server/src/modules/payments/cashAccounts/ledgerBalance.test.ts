import { describe, expect, it } from 'vitest';

import { createSession, createStaffMember } from '../../../../test/factories/accessFactories.js';
import {
  createImportedClient,
  importFiles,
  TUESDAY,
  WEDNESDAY,
} from '../../../../test/factories/importFactories.js';
import { getAvailableCash, postExecution, submitPayment } from '../../../../test/paymentRequests.js';
import { context, requestAs } from '../../../../test/testApp.js';
import { clock } from '../../../../test/testClock.js';
import { queueDuePayments } from '../paymentJobs.js';

/** Imports £5,000 as of Monday 18:00, and submits a payment of £1,000 on Tuesday at 10:00. */
async function createSubmittedPayment() {
  clock.setTime(`${TUESDAY}T10:00:00Z`);
  const client = await createImportedClient({ cash_accounts: [{}], fx_rates: [{}] });
  const { body } = await requestAs(client).get('/cash-accounts');
  const payer = { client, account: body.items[0] };
  return { payer, payment: await submitPayment(payer, { executionDate: TUESDAY }) };
}

async function executeAt(time, payment, execution) {
  clock.setTime(time);
  await queueDuePayments(context);
  await postExecution(await createStaffMember(), payment, execution).expect(200);
}

async function getAvailableCashInNewSession({ client, account }) {
  return getAvailableCash({ client: await createSession(client), account });
}

describe('£5,000 less a payment of £1,000', () => {
  it('leaves £4,000 after submission', async () => {
    const { payer } = await createSubmittedPayment();

    expect(await getAvailableCash(payer)).toBe('4000.00');
  });

  it('leaves £4,000 after execution', async () => {
    const { payer, payment } = await createSubmittedPayment();

    await executeAt(`${TUESDAY}T16:00:00Z`, payment);

    expect(await getAvailableCashInNewSession(payer)).toBe('4000.00');
  });

  it.each([
    ['an import extracted before the booking', { cash_accounts: [{ ledger_balance: '5000' }] }, '15:00'],
    ['an import of rates alone', { fx_rates: [{ date: TUESDAY }] }, '17:00'],
    ['the import that includes the payment', { cash_accounts: [{ ledger_balance: '4000' }] }, '17:00'],
  ])('leaves £4,000 after %s', async (_description, files, extractionTime) => {
    const { payer, payment } = await createSubmittedPayment();
    await executeAt(`${TUESDAY}T16:00:00Z`, payment);
    clock.advanceTime({ hours: 2 });

    await importFiles(files, { businessDate: TUESDAY, extractedAt: `${TUESDAY}T${extractionTime}:00Z` });

    expect(await getAvailableCashInNewSession(payer)).toBe('4000.00');
  });

  it('leaves £4,000 when booked at 16:00, extracted at 17:00 and executed next morning', async () => {
    const { payer, payment } = await createSubmittedPayment();
    clock.setTime(`${TUESDAY}T18:00:00Z`);
    await importFiles(
      { cash_accounts: [{ ledger_balance: '4000' }] },
      { businessDate: TUESDAY, extractedAt: `${TUESDAY}T17:00:00Z` },
    );

    await executeAt(`${WEDNESDAY}T09:00:00Z`, payment, { bookedAt: `${TUESDAY}T16:00:00Z` });

    expect(await getAvailableCashInNewSession(payer)).toBe('4000.00');
  });
});
