import { describe, expect, it } from 'vitest';

import { createPayer, createPayment } from '../../../test/factories/paymentFactories.js';
import { listAuditEvents } from '../../../test/paymentRequests.js';
import { context } from '../../../test/testApp.js';
import { clock } from '../../../test/testClock.js';
import { countRows, pool } from '../../../test/testDatabase.js';
import { deleteExpiredDrafts, queueDuePayments } from './paymentJobs.js';

async function listStoredStatuses() {
  const { rows } = await pool.query('SELECT status FROM payments');
  return rows.map(({ status }) => status);
}

describe('queueDuePayments', () => {
  it.each([
    ['2027-01-08', '2027-01-08T10:01:59Z', 'submitted'],
    ['2027-01-08', '2027-01-08T10:02:00Z', 'pending_approval'],
    // Midnight in London is 23:00 UTC in summer time.
    ['2027-04-01', '2027-03-31T22:59:59Z', 'submitted'],
    ['2027-04-01', '2027-03-31T23:00:00Z', 'pending_approval'],
    ['2027-01-09', '2027-01-12T10:00:00Z', 'pending_approval'],
  ])('leaves a payment due on %s, at %s, as %s', async (executionDate, runTime, expectedStatus) => {
    await createPayment(await createPayer(), { executionDate });
    clock.setTime(runTime);

    await queueDuePayments(context);

    expect(await listStoredStatuses()).toEqual([expectedStatus]);
  });

  it.each(['draft', 'cancelled'])('ignores a %s payment', async (status) => {
    await createPayment(await createPayer(), { status });
    clock.advanceTime({ minutes: 2 });

    await queueDuePayments(context);

    expect(await listStoredStatuses()).toEqual([status]);
  });

  it('queues more payments than one batch holds', async () => {
    const payer = await createPayer();
    await Promise.all(Array.from({ length: 101 }, () => createPayment(payer)));
    clock.advanceTime({ minutes: 2 });

    await queueDuePayments(context);

    expect(await listAuditEvents('payment.queued')).toHaveLength(101);
  });
});

describe('deleteExpiredDrafts', () => {
  it.each([
    ['draft', 1, 1],
    ['draft', 25, 0],
    ['submitted', 25, 1],
  ])('given a %s payment of %i hours leaves %i rows', async (status, hours, expectedCount) => {
    await createPayment(await createPayer(), { status });
    clock.advanceTime({ hours });

    await deleteExpiredDrafts(context);

    expect(await countRows('payments')).toBe(expectedCount);
  });
});
