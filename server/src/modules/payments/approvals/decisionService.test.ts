import { describe, expect, it } from 'vitest';

import { listAuditRows } from '../../../../test/authRequests.js';
import { createStaffMember } from '../../../../test/factories/accessFactories.js';
import { createPayer, createPayment } from '../../../../test/factories/paymentFactories.js';
import {
  getErrorCodesByField,
  getPayment,
  listAuditEvents,
  postExecution,
  postRejection,
  submitPayment,
} from '../../../../test/paymentRequests.js';
import { context, requestAs } from '../../../../test/testApp.js';
import { clock } from '../../../../test/testClock.js';
import { queueDuePayments } from '../paymentJobs.js';

const EURO_PAYMENT = { currency: 'EUR', debitAmount: '850.00', isDebitIndicative: true };

async function createPendingPayment(overrides = {}) {
  const payer = await createPayer();
  const payment = await createPayment(payer, {
    status: 'pending_approval',
    submittedAt: '2027-01-08T09:00:00Z',
    ...overrides,
  });
  return { payer, payment, approver: await createStaffMember() };
}

describe('POST /admin/payments/{id}/execute', () => {
  it('completes a history with the time and actor of every transition', async () => {
    const payment = await submitPayment(await createPayer());
    clock.advanceTime({ minutes: 2 });
    await queueDuePayments(context);
    clock.advanceTime({ minutes: 1 });

    const response = await postExecution(await createStaffMember(), payment);

    expect(response.body.history).toEqual([
      { status: 'submitted', occurredAt: '2027-01-08T10:00:00.000Z', actorType: 'client', staffName: null },
      {
        status: 'pending_approval',
        occurredAt: '2027-01-08T10:02:00.000Z',
        actorType: 'system',
        staffName: null,
      },
      {
        status: 'executed',
        occurredAt: '2027-01-08T10:03:00.000Z',
        actorType: 'staff',
        staffName: 'Priya Shah',
      },
    ]);
  });

  it('books at the current time when the request has no body', async () => {
    const { payment, approver } = await createPendingPayment();

    const response = await requestAs(approver).post(`/admin/payments/${payment.id}/execute`);

    expect(response.body.bookedAt).toBe('2027-01-08T10:00:00.000Z');
  });

  it('replaces an indicative debit with the final one', async () => {
    const { payer, payment, approver } = await createPendingPayment(EURO_PAYMENT);

    await postExecution(approver, payment, { debitAmount: '853.20' });

    expect(await getPayment(payer, payment)).toMatchObject({
      debitAmount: '853.20',
      isDebitIndicative: false,
    });
  });

  it.each([
    [{ bookedAt: '2027-01-08T10:00:01Z' }, { bookedAt: 'in_future' }],
    [{ bookedAt: '2027-01-08T08:59:59Z' }, { bookedAt: 'before_submission' }],
    [{ debitAmount: '999.00' }, { debitAmount: 'conflicting' }],
    [
      { bookedAt: '2027-01-09T10:00:00Z', debitAmount: '1.001' },
      { bookedAt: 'in_future', debitAmount: 'too_many_decimals' },
    ],
  ])('refuses %j', async (execution, expectedErrors) => {
    const { payment, approver } = await createPendingPayment();

    const response = await postExecution(approver, payment, execution);

    expect(getErrorCodesByField(response)).toEqual(expectedErrors);
  });

  it.each(['85320', '85.32'])('refuses %s as the final debit of an indicative £850', async (debitAmount) => {
    const { payment, approver } = await createPendingPayment(EURO_PAYMENT);

    const response = await postExecution(approver, payment, { debitAmount });

    expect(getErrorCodesByField(response)).toEqual({ debitAmount: 'out_of_range' });
  });

  it('refuses a booking time before the execution date of a scheduled payment', async () => {
    const { payment, approver } = await createPendingPayment({ submittedAt: '2026-12-01T09:00:00Z' });

    const response = await postExecution(approver, payment, { bookedAt: '2027-01-07T23:59:59Z' });

    expect(getErrorCodesByField(response)).toEqual({ bookedAt: 'before_execution_date' });
  });

  it('audits the booking time and the final debit', async () => {
    const { payment, approver } = await createPendingPayment(EURO_PAYMENT);
    const execution = { bookedAt: '2027-01-08T09:30:00.000Z', debitAmount: '853.20' };

    await postExecution(approver, payment, execution);

    expect(await listAuditRows()).toMatchObject([{ details: { paymentId: payment.id, ...execution } }]);
  });

  it('returns 409 for a payment that is not due yet', async () => {
    const { payment, approver } = await createPendingPayment({
      status: 'submitted',
      executionDate: '2027-01-11',
    });

    const response = await postExecution(approver, payment);

    expect(response.status).toBe(409);
  });

  it('audits one execution when the request is repeated', async () => {
    const { payment, approver } = await createPendingPayment();
    await postExecution(approver, payment);

    await postExecution(approver, payment).expect(200);

    expect(await listAuditEvents('payment.')).toEqual([
      { action: 'payment.executed', staffName: 'Priya Shah' },
    ]);
  });

  it('returns 409 when a colleague has executed the payment', async () => {
    const { payment, approver } = await createPendingPayment();
    await postExecution(approver, payment);

    const response = await postExecution(await createStaffMember({ name: 'Tom Reed' }), payment);

    expect(response.status).toBe(409);
  });

  it.each([{ debitAmount: '860.00' }, { bookedAt: '2027-01-08T09:30:00Z' }])(
    'returns 409 for a second execution with %j',
    async (execution) => {
      const { payment, approver } = await createPendingPayment(EURO_PAYMENT);
      await postExecution(approver, payment);

      const response = await postExecution(approver, payment, execution);

      expect(response.status).toBe(409);
    },
  );

  it.each(['submitted', 'rejected', 'cancelled'])('returns 409 for a %s payment', async (status) => {
    const { payment, approver } = await createPendingPayment({ status });

    const response = await postExecution(approver, payment);

    expect(response.status).toBe(409);
  });
});

describe('POST /admin/payments/{id}/reject', () => {
  it('shows the reason to the client', async () => {
    const { payer, payment, approver } = await createPendingPayment();

    await postRejection(approver, payment, ' The name does not match. ');

    expect(await getPayment(payer, payment)).toMatchObject({
      status: 'rejected',
      rejectReason: 'The name does not match.',
    });
  });

  it('refuses a blank reason', async () => {
    const { payment, approver } = await createPendingPayment();

    const response = await postRejection(approver, payment, ' ');

    expect(getErrorCodesByField(response)).toEqual({ reason: 'invalid' });
  });

  it('audits one rejection when the request is repeated', async () => {
    const { payment, approver } = await createPendingPayment();
    await postRejection(approver, payment);

    await postRejection(approver, payment).expect(200);

    expect(await listAuditEvents('payment.')).toEqual([
      { action: 'payment.rejected', staffName: 'Priya Shah' },
    ]);
  });

  it.each(['submitted', 'executed', 'cancelled'])('returns 409 for a %s payment', async (status) => {
    const { payment, approver } = await createPendingPayment({ status });

    const response = await postRejection(approver, payment);

    expect(response.status).toBe(409);
  });
});
