import Big from 'big.js';

import type { FieldError } from '../../../http/ApiError.js';
import type { Schemas } from '../../../http/apiTypes.js';
import { createFieldErrors } from '../fieldErrors.js';
import { checkAmount } from '../paymentRules.js';
import type { FlaggedPayment } from './approvalRepository.js';

/** A time in the future would deduct the payment again from the import that includes it. */
export function checkBookingTime({ submittedAt }: FlaggedPayment, bookedAt: Date, now: Date): FieldError[] {
  if (bookedAt > now) return createFieldErrors('bookedAt', 'in_future', `is after now=${now.toISOString()}`);
  if (bookedAt < submittedAt) {
    return createFieldErrors('bookedAt', 'before_submission', `is before submittedAt=${submittedAt.toISOString()}`);
  }
  return [];
}

export function checkFinalDebit(payment: FlaggedPayment, debitAmount: string | undefined): FieldError[] {
  if (debitAmount === undefined) return [];
  const amountErrors = checkAmount('debitAmount', debitAmount, payment.debitCurrency);
  if (amountErrors.length > 0) return amountErrors;
  if (payment.currency === payment.debitCurrency && !new Big(debitAmount).eq(payment.amount)) {
    return createFieldErrors('debitAmount', 'conflicting', `must equal amount=${payment.amount} without a conversion`);
  }
  return [];
}

function wasDecidedBy(payment: FlaggedPayment, status: 'executed' | 'rejected', staffName: string): boolean {
  return payment.history.some((event) => event.status === status && event.staffName === staffName);
}

/** A colleague's execution is no repetition: both may have booked the payment, and the second must learn of it. */
export function isRepeatedExecution(payment: FlaggedPayment, staffName: string, { bookedAt, debitAmount }: Schemas['PaymentExecution']): boolean {
  return (
    wasDecidedBy(payment, 'executed', staffName) &&
    (bookedAt === undefined || Date.parse(bookedAt) === payment.bookedAt?.getTime()) &&
    (debitAmount === undefined || new Big(debitAmount).eq(payment.debitAmount))
  );
}

export function isRepeatedRejection(payment: FlaggedPayment, staffName: string, reason: string): boolean {
  return wasDecidedBy(payment, 'rejected', staffName) && payment.rejectReason === reason;
}
