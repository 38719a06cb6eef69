const SYMBOLS: Record<string, string> = {
  AUD: 'A$',
  CAD: 'CA$',
  CNY: 'CN¥',
  EUR: '€',
  GBP: '£',
  HKD: 'HK$',
  JPY: '¥',
  MXN: 'MX$',
  NZD: 'NZ$',
  SGD: 'S$',
  USD: '$',
};

// The ISO 4217 currencies whose minor unit is not a hundredth.
const DECIMAL_COUNTS: Record<string, number> = {
  BHD: 3,
  CLP: 0,
  ISK: 0,
  JOD: 3,
  JPY: 0,
  KRW: 0,
  KWD: 3,
  OMR: 3,
  TND: 3,
  VND: 0,
};

/** Returns the prefix of an amount: a symbol, or the ISO code and a no-break space. */
export function getCurrencySymbol(currency: string): string {
  return SYMBOLS[currency] ?? `${currency}\u00A0`;
}

export function getCurrencyDecimalCount(currency: string): number {
  return DECIMAL_COUNTS[currency] ?? 2;
}
