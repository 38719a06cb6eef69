import { describe, expect, it } from 'vitest';

import { createStaffMember } from '../../../../test/factories/accessFactories.js';
import { createPayer, createPayment, UK_BENEFICIARY } from '../../../../test/factories/paymentFactories.js';
import { listAuditEvents } from '../../../../test/paymentRequests.js';
import { requestAs } from '../../../../test/testApp.js';
import { clock } from '../../../../test/testClock.js';
import { insertRow, pool } from '../../../../test/testDatabase.js';

async function getQueue(query = {}) {
  const response = await requestAs(await createStaffMember())
    .get('/admin/payments')
    .query(query)
    .expect(200);
  return response.body;
}

async function listQueueFlags() {
  const { items } = await getQueue();
  return items.map(({ flags }) => flags);
}

/** Creates a pending payment that has no flag, because the bank paid the same account last month. */
async function createUnflaggedPayment(accountOverrides) {
  const payer = await createPayer(accountOverrides);
  await createPayment(payer, {
    status: 'executed',
    submittedAt: '2026-12-01T10:00Z',
    bookedAt: '2026-12-01T11:00Z',
  });
  await createPayment(payer, { status: 'pending_approval' });
  return payer;
}

describe('GET /admin/payments', () => {
  it('gives the full bank details of both sides', async () => {
    await createPayment(await createPayer(), { status: 'pending_approval' });

    const { items } = await getQueue();

    expect(items).toMatchObject([
      { debitAccount: { ibanOrAccount: '20004417' }, beneficiary: UK_BENEFICIARY },
    ]);
  });

  it('pages through pending payments by due date', async () => {
    const payer = await createPayer();
    for (const executionDate of ['2027-01-08', '2027-01-06', '2027-01-07']) {
      await createPayment(payer, { status: 'pending_approval', executionDate });
    }
    const firstPage = await getQueue({ limit: 1 });

    const { items } = await getQueue({ cursor: firstPage.nextCursor });

    expect(items.map(({ executionDate }) => executionDate)).toEqual(['2027-01-07', '2027-01-08']);
  });

  it('filters by status', async () => {
    const payer = await createUnflaggedPayment();
    const { id } = await createPayment(payer);

    const { items } = await getQueue({ status: 'submitted' });

    expect(items).toMatchObject([{ id }]);
  });

  it('is audited', async () => {
    await getQueue();

    expect(await listAuditEvents('payment')).toEqual([
      { action: 'payment_queue.viewed', staffName: 'Priya Shah' },
    ]);
  });

  it('needs the role approver', async () => {
    const response = await requestAs(await createStaffMember({ roles: ['support'] })).get('/admin/payments');

    expect(response.status).toBe(403);
  });
});

describe('the flags of a queued payment', () => {
  it('include first_payment until a payment to the account has been executed', async () => {
    const payer = await createPayer();
    await createPayment(payer, { amount: '1.00', executionDate: '2027-03-01' });
    await createPayment(payer, { status: 'pending_approval' });

    expect(await listQueueFlags()).toEqual([['first_payment']]);
  });

  it('include possible_duplicate on both payments of the same amount', async () => {
    await createPayment(await createUnflaggedPayment(), { status: 'pending_approval' });

    expect(await listQueueFlags()).toEqual([['possible_duplicate'], ['possible_duplicate']]);
  });

  it.each([
    ['2027-01-05T10:00:01Z', ['recent_recovery']],
    ['2027-01-05T10:00:00Z', []],
    [null, []],
  ])('for a temporary credential used at %s are %j', async (usedAt, expectedFlags) => {
    const { client } = await createUnflaggedPayment();
    await insertRow('credential_reset_requests', {
      userId: client.id,
      kind: 'password',
      requestedAt: '2027-01-05T09:00Z',
      usedAt,
    });

    expect(await listQueueFlags()).toEqual([expectedFlags]);
  });

  it.each([
    ['the first invitation', '2027-01-06T09:00Z', []],
    ['a later invitation', '2027-01-07T09:00Z', ['recent_recovery']],
  ])('after the use of %s, sent at %s, are %j', async (_description, requestedAt, expectedFlags) => {
    const { client } = await createUnflaggedPayment();
    await pool.query(`UPDATE users SET created_at = '2027-01-06T09:00Z'`);
    await insertRow('credential_reset_requests', {
      userId: client.id,
      kind: 'password',
      isInvitation: true,
      requestedAt,
      usedAt: clock.now(),
    });

    expect(await listQueueFlags()).toEqual([expectedFlags]);
  });

  it('include insufficient_funds only where the balance runs out', async () => {
    const payer = await createUnflaggedPayment({ ledgerBalance: '2000.00', reservedAmount: '500.00' });
    await createPayment(payer, { status: 'pending_approval', amount: '500.01', executionDate: '2027-01-07' });

    expect(await listQueueFlags()).toEqual([[], ['insufficient_funds']]);
  });

  it('include account_unavailable once the account has closed', async () => {
    await createUnflaggedPayment({ closedDate: '2027-01-08' });

    expect(await listQueueFlags()).toEqual([['account_unavailable']]);
  });

  it('include client_suspended during a suspension', async () => {
    await createUnflaggedPayment();
    await pool.query('UPDATE users SET suspended_at = $1', [clock.now()]);

    expect(await listQueueFlags()).toEqual([['client_suspended']]);
  });
});

describe('GET /admin/payments/{id}', () => {
  it.each([
    ['submitted', 200],
    ['draft', 404],
  ])('answers a %s payment with %i', async (status, expectedStatus) => {
    const { id } = await createPayment(await createPayer(), { status });

    const response = await requestAs(await createStaffMember()).get(`/admin/payments/${id}`);

    expect(response.status).toBe(expectedStatus);
  });
});
