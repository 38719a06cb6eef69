import type { Option } from '../types/option';

const MAIN_CURRENCIES = ['GBP', 'EUR', 'USD', 'CHF'];

const NAME_BY_CURRENCY: Record<string, string> = {
  AED: 'UAE dirham',
  AUD: 'Australian dollar',
  BRL: 'Brazilian real',
  CAD: 'Canadian dollar',
  CHF: 'Swiss franc',
  CNY: 'Chinese yuan',
  CZK: 'Czech koruna',
  DKK: 'Danish krone',
  EUR: 'Euro',
  GBP: 'Pound sterling',
  HKD: 'Hong Kong dollar',
  HUF: 'Hungarian forint',
  IDR: 'Indonesian rupiah',
  ILS: 'Israeli shekel',
  INR: 'Indian rupee',
  ISK: 'Icelandic króna',
  JPY: 'Japanese yen',
  KRW: 'South Korean won',
  MXN: 'Mexican peso',
  MYR: 'Malaysian ringgit',
  NOK: 'Norwegian krone',
  NZD: 'New Zealand dollar',
  PHP: 'Philippine peso',
  PLN: 'Polish zloty',
  RON: 'Romanian leu',
  SEK: 'Swedish krona',
  SGD: 'Singapore dollar',
  THB: 'Thai baht',
  TRY: 'Turkish lira',
  USD: 'US dollar',
  ZAR: 'South African rand',
};

/** Lists the main currencies first. A currency without a known name shows its code alone. */
export function listCurrencyOptions(currencies: string[]): Option<string>[] {
  const mainCurrencies = MAIN_CURRENCIES.filter((currency) => currencies.includes(currency));
  const otherCurrencies = currencies.filter((currency) => !MAIN_CURRENCIES.includes(currency));
  return [...mainCurrencies, ...otherCurrencies].map((currency) => ({
    value: currency,
    label: currency,
    description: NAME_BY_CURRENCY[currency],
  }));
}
