import Big from 'big.js';

import type { AvailableCash } from '../../../services/api/api.generated';
import { getCurrencyDecimalCount } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { BENEFICIARY_MESSAGES } from '../beneficiaries/beneficiarySchema';

export const MAX_REFERENCE_LENGTH = 18;

/** The client's words for each field error, whether the app or the server finds it. */
export const PAYMENT_MESSAGES = {
  ...BENEFICIARY_MESSAGES,
  cashAccountId: 'Choose an account to pay from',
  beneficiaryId: 'Choose who to pay',
  currency: 'Choose another currency: we have no current rate for this one',
  reference: {
    required: 'Enter a reference',
    too_long: `Enter ${MAX_REFERENCE_LENGTH} characters or fewer`,
    invalid_characters: "Use only letters A to Z, numbers, spaces and / - ? : ( ) . , ' + &",
  },
  executionDate: {
    in_past: 'Choose today or a later date',
    too_far_ahead: 'Choose a date within the next 90 days',
  },
};

export function getAmountMessages(currency: string): Record<string, string> {
  const decimalCount = getCurrencyDecimalCount(currency);
  return {
    required: 'Enter an amount',
    invalid: `Enter an amount in ${currency}, like ${formatMoney('1250', currency)}`,
    not_positive: 'Enter an amount above zero',
    too_many_decimals:
      decimalCount === 0
        ? `Enter a whole amount in ${currency}`
        : `Enter no more than ${decimalCount} decimal places`,
  };
}

export function describeInsufficientFunds(
  { availableCash, currency }: Pick<AvailableCash, 'availableCash' | 'currency'>,
  paymentCurrency: string,
): string {
  if (new Big(availableCash).lte(0)) return 'Choose another account: this one has no available cash';
  const limitText = formatMoney(availableCash, currency);
  return paymentCurrency === currency
    ? `Enter ${limitText} or less`
    : `Enter an amount worth ${limitText} or less`;
}
