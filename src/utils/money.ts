import Big from 'big.js';

import { getCurrencyDecimalCount, getCurrencySymbol } from './currencies';
import { formatMagnitude, formatSign, MASKED_DIGITS, NOT_AVAILABLE } from './numbers';

export interface MoneyFormat {
  /** `full` is £2,760,450.20, `whole` is £2,760,450 and `compact` is £2.76m. */
  notation?: 'full' | 'whole' | 'compact';
  /** Adds a plus sign to a positive amount. */
  isSigned?: boolean;
}

const COMPACT_SIGNIFICANT_DIGITS = 3;
const COMPACT_UNITS = [
  { size: 1e12, suffix: 'tn' },
  { size: 1e9, suffix: 'bn' },
  { size: 1e6, suffix: 'm' },
  { size: 1e3, suffix: 'k' },
];

/** Formats a decimal string, rounding half up. A null amount is missing data and reads "n/a". */
export function formatMoney(
  amount: string | null,
  currency: string,
  { notation = 'full', isSigned = false }: MoneyFormat = {},
): string {
  if (amount === null) return NOT_AVAILABLE;

  const value = new Big(amount);
  const decimalCount = notation === 'full' ? getCurrencyDecimalCount(currency) : 0;
  const roundedValue = value.round(decimalCount, Big.roundHalfUp);
  const magnitude =
    notation === 'compact' ? formatCompactMagnitude(value) : formatMagnitude(roundedValue, decimalCount);
  return `${formatSign(roundedValue, isSigned)}${getCurrencySymbol(currency)}${magnitude}`;
}

/** Formats an amount without its sign, digits or length. */
export function formatMaskedMoney(amount: string | null, currency: string): string {
  return amount === null ? NOT_AVAILABLE : `${getCurrencySymbol(currency)}${MASKED_DIGITS}`;
}

/** Formats a price unrounded, in the unit that it is quoted in: `$512.40`, `97.25%`, `450p`. */
export function formatPrice(
  price: string,
  currency: string,
  priceUnit: 'unit' | 'percent' | 'pence',
): string {
  const value = new Big(price);
  const sign = formatSign(value);
  switch (priceUnit) {
    case 'unit':
      return `${sign}${getCurrencySymbol(currency)}${formatMagnitude(value, getCurrencyDecimalCount(currency))}`;
    case 'percent':
      return `${sign}${formatMagnitude(value, 2)}%`;
    case 'pence':
      return `${sign}${formatMagnitude(value)}p`;
  }
}

function formatCompactMagnitude(value: Big): string {
  // Rounding precedes the choice of unit, so that 999,999 reads 1m rather than 1,000k.
  const magnitude = value.abs().prec(COMPACT_SIGNIFICANT_DIGITS, Big.roundHalfUp);
  const unit = COMPACT_UNITS.find(({ size }) => magnitude.gte(size));
  if (!unit) return formatMagnitude(value.round(0, Big.roundHalfUp));
  return `${formatMagnitude(magnitude.div(unit.size))}${unit.suffix}`;
}
