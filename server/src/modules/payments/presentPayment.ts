import Big from 'big.js';

import type { CalendarDate } from '../../calendar/calendarDates.js';
import type { Schemas } from '../../http/apiTypes.js';
import { roundMoney } from '../../money/rounding.js';
import { getAccountEnding } from './cashAccounts/getAccountEnding.js';
import { getLastCancellationDate } from './paymentRules.js';
import type { StoredPayment } from './paymentSql.js';

const RATE_SIGNIFICANT_DIGITS = 5;

export type Payment = Schemas['Payment'];

/** The fields that clients and staff see alike. */
type CommonFields = Omit<Pick<Payment, keyof Payment & keyof Schemas['StaffPayment']>, 'history'>;

export function presentCommonFields(payment: StoredPayment): CommonFields {
  return {
    id: payment.id,
    status: payment.status,
    beneficiary: payment.beneficiary,
    amount: roundMoney(payment.amount, payment.currency),
    currency: payment.currency,
    debitAmount: roundMoney(payment.debitAmount, payment.debitCurrency),
    debitCurrency: payment.debitCurrency,
    isDebitIndicative: payment.isDebitIndicative,
    reference: payment.reference,
    executionDate: payment.executionDate,
    rejectReason: payment.rejectReason,
  };
}

function calculateExchangeRate({
  amount,
  currency,
  debitAmount,
  debitCurrency,
}: StoredPayment): string | null {
  if (currency === debitCurrency) return null;
  return new Big(debitAmount).div(amount).prec(RATE_SIGNIFICANT_DIGITS).toFixed();
}

export function presentPayment(
  payment: StoredPayment,
  warnings: Payment['warnings'],
  today: CalendarDate,
): Payment {
  return {
    ...presentCommonFields(payment),
    cashAccountId: payment.cashAccountId,
    portfolioName: payment.portfolioName,
    accountEnding: getAccountEnding(payment.ibanOrAccount),
    beneficiaryId: payment.beneficiaryId,
    exchangeRate: calculateExchangeRate(payment),
    cancellableUntil: getLastCancellationDate(payment, today),
    warnings,
    history: payment.history.map(({ status, occurredAt }) => ({
      status,
      occurredAt: new Date(occurredAt).toISOString(),
    })),
    createdAt: payment.createdAt.toISOString(),
    currentDate: today,
  };
}
