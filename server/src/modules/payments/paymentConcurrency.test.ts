import pg from 'pg';
import { describe, expect, it, vi } from 'vitest';

import { createStaffMember } from '../../../test/factories/accessFactories.js';
import { createBeneficiary, createPayer, createPayment } from '../../../test/factories/paymentFactories.js';
import {
  createDraft,
  getPayment,
  postCancellation,
  postExecution,
  postRejection,
  postSubmission,
  submitPayment,
} from '../../../test/paymentRequests.js';
import { context, requestAs } from '../../../test/testApp.js';
import { databaseUrl } from '../../../test/testDatabase.js';
import { queueDuePayments } from './paymentJobs.js';

/** Twice the size of the connection pool. */
const REQUEST_COUNT = 20;

const MONDAY_CONTEXT = { ...context, clock: { now: () => new Date('2027-01-11T00:00:00Z') } };

/** Leaves out the PIN checks that wait for the client's row, which have not started a transition yet. */
const SELECT_BLOCKED_TRANSITIONS = `
  SELECT FROM pg_stat_activity
  WHERE datname = current_database()
    AND wait_event_type = 'Lock'
    AND query ~ 'payment_events|payments|cash_accounts|beneficiaries'`;

const repeatRequest = (sendRequest) => Promise.all(Array.from({ length: REQUEST_COUNT }, sendRequest));

/**
 * Locks `tableName` until `overlapCount` transactions are waiting, so that they overlap on every run, whatever
 * the speed of the machine. Every transition writes to payment_events.
 */
async function runOverlapping(overlapCount, startOperations, tableName = 'payment_events') {
  const connection = new pg.Client(databaseUrl);
  await connection.connect();
  await connection.query(`BEGIN; LOCK TABLE ${tableName} IN EXCLUSIVE MODE`);
  const waitForOverlap = (expectedCount) =>
    vi.waitUntil(async () => {
      await connection.query('SELECT pg_stat_clear_snapshot()');
      const { rowCount } = await connection.query(SELECT_BLOCKED_TRANSITIONS);
      return rowCount >= expectedCount;
    }, 30_000);
  const results = startOperations(waitForOverlap);
  await waitForOverlap(overlapCount).finally(() => connection.end());
  return results;
}

async function listStatuses(payer, payment) {
  const { history } = await getPayment(payer, payment);
  return history.map(({ status }) => status);
}

describe('parallel submissions', () => {
  it('leave exactly 3 of 20 payments of £1,000 against £3,500', async () => {
    const payer = await createPayer({ ledgerBalance: '3500.00' });
    const drafts = await repeatRequest(() => createDraft(payer));

    const responses = await runOverlapping(5, () =>
      Promise.all(drafts.map((draft) => postSubmission(payer, draft))),
    );

    const outcomes = responses.map(({ body }) => body.status ?? body.code).sort();
    expect(outcomes).toEqual([...Array(17).fill('insufficient_funds'), ...Array(3).fill('submitted')]);
  });

  it('of one draft for the whole balance all return the one payment', async () => {
    const payer = await createPayer();
    const draft = await createDraft(payer, { amount: '5000.00' });

    const responses = await runOverlapping(5, () => repeatRequest(() => postSubmission(payer, draft)));

    const expectedBody = { id: draft.id, history: [{ status: 'submitted' }] };
    expect(responses.map(({ body }) => body)).toMatchObject(Array(REQUEST_COUNT).fill(expectedBody));
  });
});

describe('a submission racing the deletion of its beneficiary', () => {
  it('does not deadlock', async () => {
    const payer = await createPayer();
    const { id: beneficiaryId } = await createBeneficiary(payer.client);
    const draft = await createDraft(payer, { beneficiary: undefined, beneficiaryId });
    const deleteBeneficiary = () => requestAs(payer.client).delete(`/beneficiaries/${beneficiaryId}`);

    const responses = await runOverlapping(
      2,
      (waitForOverlap) =>
        Promise.all([postSubmission(payer, draft), waitForOverlap(1).then(deleteBeneficiary)]),
      'cash_accounts',
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 204]);
  });
});

describe('a cancellation racing the job', () => {
  it('is refused when the job locks the payment first', async () => {
    const payer = await createPayer();
    const payment = await submitPayment(payer, { executionDate: '2027-01-11' });

    await runOverlapping(2, (waitForOverlap) =>
      Promise.all([
        queueDuePayments(MONDAY_CONTEXT),
        waitForOverlap(1).then(() => postCancellation(payer, payment).expect(409)),
      ]),
    );

    expect(await listStatuses(payer, payment)).toEqual(['submitted', 'pending_approval']);
  });

  it('stands when it locks the payment first', async () => {
    const payer = await createPayer();
    const payment = await submitPayment(payer, { executionDate: '2027-01-11' });
    // A second due payment keeps the job's transaction open.
    await createPayment(payer);

    await runOverlapping(2, (waitForOverlap) =>
      Promise.all([
        postCancellation(payer, payment).expect(200),
        waitForOverlap(1).then(() => queueDuePayments(MONDAY_CONTEXT)),
      ]),
    );

    expect(await listStatuses(payer, payment)).toEqual(['submitted', 'cancelled']);
  });
});

describe('executions racing rejections', () => {
  it('record the decision of the one request that succeeds', async () => {
    const payer = await createPayer();
    const payment = await createPayment(payer, { status: 'pending_approval' });
    const approvers = await repeatRequest((_value, index) =>
      createStaffMember({ name: `Approver ${index}` }),
    );
    const decisions = [postExecution, postRejection];

    const responses = await runOverlapping(5, () =>
      Promise.all(approvers.map((approver, index) => decisions[index % 2](approver, payment))),
    );

    const [decidedStatus, ...laterStatuses] = await listStatuses(payer, payment);
    const acceptedStatuses = responses.filter(({ status }) => status !== 409).map(({ body }) => body.status);
    expect({ acceptedStatuses, laterStatuses }).toEqual({
      acceptedStatuses: [decidedStatus],
      laterStatuses: [],
    });
  });
});
