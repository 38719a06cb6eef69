import { getBankDate } from '../../../calendar/calendarDates.js';
import type { ServerContext } from '../../../context.js';
import { runInTransaction } from '../../../database/runInTransaction.js';
import { createValidationError } from '../../../http/ApiError.js';
import type { Schemas } from '../../../http/apiTypes.js';
import { transitionPayment } from '../transitionPayment.js';
import { getFlaggedPayment, lockFlaggedPayment } from './approvalRepository.js';
import {
  checkBookingTime,
  checkFinalDebit,
  isRepeatedExecution,
  isRepeatedRejection,
} from './decisionRules.js';
import { presentStaffPayment, type StaffPayment } from './presentStaffPayment.js';

/** Records a booking that has already happened, so no flag and no balance refuses it. */
export function executePayment(
  { pool, clock }: ServerContext,
  staffName: string,
  paymentId: string,
  execution: Schemas['PaymentExecution'] = {},
): Promise<StaffPayment> {
  return runInTransaction(pool, async (transaction) => {
    const today = getBankDate(clock.now());
    const payment = await lockFlaggedPayment(transaction, today, paymentId);
    const now = clock.now();
    const { bookedAt, debitAmount } = execution;
    const fieldErrors = [
      ...checkBookingTime(payment, bookedAt, now),
      ...checkFinalDebit(payment, debitAmount),
    ];
    if (fieldErrors.length > 0) throw createValidationError(fieldErrors);
    if (isRepeatedExecution(payment, staffName, execution)) return presentStaffPayment(payment);

    await transitionPayment(transaction, payment, {
      status: 'executed',
      actor: { type: 'staff', name: staffName },
      occurredAt: now,
      bookedAt: new Date(bookedAt ?? now),
      debit: debitAmount === undefined ? undefined : { debitAmount, isDebitIndicative: false },
    });
    return presentStaffPayment(await getFlaggedPayment(transaction, today, payment.id));
  });
}

export function rejectPayment(
  { pool, clock }: ServerContext,
  staffName: string,
  paymentId: string,
  reason: string,
): Promise<StaffPayment> {
  return runInTransaction(pool, async (transaction) => {
    const today = getBankDate(clock.now());
    const payment = await lockFlaggedPayment(transaction, today, paymentId);
    const rejectReason = reason.trim();
    if (isRepeatedRejection(payment, staffName, rejectReason)) return presentStaffPayment(payment);

    await transitionPayment(transaction, payment, {
      status: 'rejected',
      actor: { type: 'staff', name: staffName },
      occurredAt: clock.now(),
      rejectReason,
    });
    return presentStaffPayment(await getFlaggedPayment(transaction, today, payment.id));
  });
}
