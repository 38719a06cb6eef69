import Big, { type BigSource } from 'big.js';

import { getDecimalPlaces } from './currencies.js';

/** Rounds half up to a decimal string. A negative value that rounds to zero loses its sign. */
export function roundDecimal(value: BigSource, decimalPlaces: number): string {
  return new Big(value).round(decimalPlaces, Big.roundHalfUp).toFixed(decimalPlaces);
}

/** Rounds to the minor unit of `currency`. Call it once, on the value that a response carries. */
export function roundMoney(amount: BigSource, currency: string): string {
  return roundDecimal(amount, getDecimalPlaces(currency));
}
