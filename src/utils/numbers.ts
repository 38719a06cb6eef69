import Big from 'big.js';

export const NOT_AVAILABLE = 'n/a';
export const MASKED_DIGITS = '••••';

const MINUS_SIGN = '−';

/** Formats the absolute value with thousands separators and at least `minDecimalCount` decimals. */
export function formatMagnitude(value: Big, minDecimalCount = 0): string {
  const [integerDigits = '', fractionDigits = ''] = value.abs().toFixed().split('.');
  const integerPart = integerDigits.replace(/\B(?=(\d{3})+$)/g, ',');
  const fractionPart = fractionDigits.padEnd(minDecimalCount, '0');
  return fractionPart === '' ? integerPart : `${integerPart}.${fractionPart}`;
}

/** Returns a minus sign for a negative value, and a plus sign for a positive one if `isSigned`. */
export function formatSign(value: Big, isSigned = false): string {
  if (value.lt(0)) return MINUS_SIGN;
  return isSigned && value.gt(0) ? '+' : '';
}

/** Reads the sign of formatted text, so that a value that rounds to zero has no direction. */
export function getSignDirection(signedText: string): 'positive' | 'negative' | null {
  if (signedText.startsWith(MINUS_SIGN)) return 'negative';
  return signedText.startsWith('+') ? 'positive' : null;
}

/** Formats a percentage with the decimals that the server rounded it to: `60.0%`, `+1.42%`. */
export function formatPercent(percent: string | null, { isSigned = false } = {}): string {
  if (percent === null) return NOT_AVAILABLE;
  const value = new Big(percent);
  const decimalCount = percent.split('.')[1]?.length;
  return `${formatSign(value, isSigned)}${formatMagnitude(value, decimalCount)}%`;
}

/** Replaces each number in free text, with its separators, by the mask. */
export function maskNumbers(text: string): string {
  return text.replace(/\d+([.,]\d+)*/g, MASKED_DIGITS);
}

/** Formats a quantity unrounded and without trailing zeros: `1,200`, `10.125`. */
export function formatQuantity(quantity: string): string {
  const value = new Big(quantity);
  return `${formatSign(value)}${formatMagnitude(value)}`;
}
