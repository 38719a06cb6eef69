import Big from 'big.js';

import { getBankDate } from '../../../calendar/calendarDates.js';
import type { FieldError } from '../../../http/ApiError.js';
import type { Schemas } from '../../../http/apiTypes.js';
import { createFieldErrors } from '../fieldErrors.js';
import { checkAmount } from '../paymentRules.js';
import type { FlaggedPayment } from './approvalRepository.js';

/** Wider than an exchange rate moves in 90 days, and narrower than a misplaced decimal point. */
const MAX_FINAL_DEBIT_RATIO = 2;

/**
 * A time that is too late deducts the payment again from the import that includes it. One that is too early
 * counts it as part of an import that lacks it, so the client could spend the money twice.
 */
export function checkBookingTime(
  { submittedAt, executionDate }: FlaggedPayment,
  timestamp: string | undefined,
  now: Date,
): FieldError[] {
  if (timestamp === undefined) return [];
  const bookedAt = new Date(timestamp);
  if (bookedAt > now) return createFieldErrors('bookedAt', 'in_future', `is after now=${now.toISOString()}`);
  if (bookedAt < submittedAt) {
    return createFieldErrors(
      'bookedAt',
      'before_submission',
      `is before submittedAt=${submittedAt.toISOString()}`,
    );
  }
  if (getBankDate(bookedAt) < executionDate) {
    return createFieldErrors('bookedAt', 'before_execution_date', `is before executionDate=${executionDate}`);
  }
  return [];
}

export function checkFinalDebit(payment: FlaggedPayment, debitAmount: string | undefined): FieldError[] {
  if (debitAmount === undefined) return [];
  const amountErrors = checkAmount('debitAmount', debitAmount, payment.debitCurrency);
  if (amountErrors.length > 0) return amountErrors;
  if (payment.currency === payment.debitCurrency && !new Big(debitAmount).eq(payment.amount)) {
    return createFieldErrors(
      'debitAmount',
      'conflicting',
      `must equal amount=${payment.amount} without a conversion`,
    );
  }
  const ratio = new Big(debitAmount).div(payment.debitAmount);
  if (ratio.gt(MAX_FINAL_DEBIT_RATIO) || ratio.lt(1 / MAX_FINAL_DEBIT_RATIO)) {
    const description = `${debitAmount} is not within a factor of ${MAX_FINAL_DEBIT_RATIO} of ${payment.debitAmount}`;
    return createFieldErrors('debitAmount', 'out_of_range', description);
  }
  return [];
}

function wasDecidedBy(payment: FlaggedPayment, status: 'executed' | 'rejected', staffName: string): boolean {
  return payment.history.some((event) => event.status === status && event.staffName === staffName);
}

/** A colleague's execution is no repetition: both may have booked the payment, and the second must learn of it. */
export function isRepeatedExecution(
  payment: FlaggedPayment,
  staffName: string,
  { bookedAt, debitAmount }: Schemas['PaymentExecution'],
): boolean {
  return (
    wasDecidedBy(payment, 'executed', staffName) &&
    (bookedAt === undefined || Date.parse(bookedAt) === payment.bookedAt?.getTime()) &&
    (debitAmount === undefined || new Big(debitAmount).eq(payment.debitAmount))
  );
}

export function isRepeatedRejection(payment: FlaggedPayment, staffName: string, reason: string): boolean {
  return wasDecidedBy(payment, 'rejected', staffName) && payment.rejectReason === reason;
}
