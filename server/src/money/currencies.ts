/** The ISO 4217 currencies whose minor unit is not two decimal places. */
const ZERO_DECIMAL_CURRENCIES = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMAL_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function getDecimalPlaces(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}
