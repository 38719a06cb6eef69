import Big from 'big.js';

import type { CalendarDate } from '../../../calendar/calendarDates.js';
import { ApiError, createValidationError, type FieldError } from '../../../http/ApiError.js';
import { getDecimalPlaces } from '../../../money/currencies.js';
import { convertAmount, type CrossRate } from '../../rates/crossRates.js';
import { calculateAvailableCash } from '../cashAccounts/calculateAvailableCash.js';
import type { CashBalance } from '../cashAccounts/cashAccountRepository.js';
import { createFieldErrors } from '../fieldErrors.js';
import { checkAmount, checkExecutionDate, checkReference } from '../paymentRules.js';
import type { StoredPayment } from '../paymentSql.js';
import type { Debit } from '../transitionPayment.js';

export type PaymentTerms = Pick<StoredPayment, 'amount' | 'currency' | 'reference' | 'executionDate'>;

/** The facts that decide a payment's validity, and that can change between its draft and its submission. */
interface PaymentConditions {
  account: CashBalance;
  /** From the payment's currency to the account's. */
  rate: CrossRate | undefined;
  today: CalendarDate;
}

function checkCurrency(currency: string, { account, rate }: PaymentConditions): FieldError[] {
  if (rate && !rate.isStale) return [];
  return /^[A-Z]{3}$/.test(currency)
    ? createFieldErrors(
        'currency',
        'rate_unavailable',
        `${currency} has no fresh rate to ${account.currency}`,
      )
    : createFieldErrors('currency', 'invalid', `"${currency}" is not an ISO 4217 code`);
}

/** Returns the debit of a valid payment. Otherwise throws every field error at once, `knownErrors` included. */
export function validatePayment(
  { amount, currency, reference, executionDate }: PaymentTerms,
  conditions: PaymentConditions,
  knownErrors: FieldError[] = [],
): Debit {
  const { account, rate, today } = conditions;
  const moneyErrors = [...checkAmount('amount', amount, currency), ...checkCurrency(currency, conditions)];
  const otherErrors = [
    ...knownErrors,
    ...checkReference(reference),
    ...checkExecutionDate(executionDate, today),
  ];
  if (!rate || moneyErrors.length > 0) throw createValidationError([...moneyErrors, ...otherErrors]);

  // Rounded up, so that the cash held never falls short of the converted amount.
  const debitAmount = convertAmount(amount, rate).toFixed(getDecimalPlaces(account.currency), Big.roundUp);
  const availableCash = calculateAvailableCash(account);
  if (new Big(debitAmount).gt(availableCash)) {
    const message = `debitAmount=${debitAmount} exceeds availableCash=${availableCash}`;
    throw new ApiError(otherErrors.length > 0 ? 'validation_failed' : 'insufficient_funds', message, {
      availableCash,
      fieldErrors: [{ field: 'amount', code: 'insufficient_funds', message }, ...otherErrors],
    });
  }
  if (otherErrors.length > 0) throw createValidationError(otherErrors);
  return { debitAmount, isDebitIndicative: currency !== account.currency };
}
