import Big, { type BigSource } from 'big.js';

import { roundMoney } from './rounding.js';

/** A null amount is unknown, because a rate is missing. */
export function roundOptionalMoney(amount: BigSource | null, currency: string): string | null {
  return amount === null ? null : roundMoney(amount, currency);
}

/** Returns null when any amount is null. */
export function sumOptionalAmounts(amounts: (string | null)[]): Big | null {
  if (!amounts.every((amount) => amount !== null)) return null;
  return amounts.reduce((sum, amount) => sum.plus(amount), new Big(0));
}
