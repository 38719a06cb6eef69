import Big from 'big.js';

import { getDecimalPlaces } from '../../../money/currencies.js';
import type { CashBalance } from './cashAccountRepository.js';

/** Drops a fraction of the minor unit, which cannot be paid, so the client can always pay the figure shown. */
export function calculateAvailableCash(account: CashBalance): string {
  const decimalPlaces = getDecimalPlaces(account.currency);
  return new Big(account.ledgerBalance)
    .minus(account.reservedAmount)
    .minus(account.openPaymentsAmount)
    .round(decimalPlaces, Big.roundDown)
    .toFixed(decimalPlaces);
}
