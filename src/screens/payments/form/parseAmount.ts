import Big from 'big.js';

import { getCurrencyDecimalCount, getCurrencySymbol } from '../../../utils/currencies';
import { formatMagnitude } from '../../../utils/numbers';

const DECIMAL_COMMA_PATTERN = /,\d{0,2}$/;
/** Plain digits, or groups of three after the first. */
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}([,.'’\s]\d{3})+)$/;

type AmountErrorCode = 'required' | 'invalid' | 'not_positive' | 'too_many_decimals';

type ParsedAmount =
  { amount: string; errorCode?: undefined } | { amount?: undefined; errorCode: AmountErrorCode };

/** Another currency's symbol stays, so that a pasted `$500` is never read as £500. */
function removeCurrency(text: string, currency: string): string {
  return text.toUpperCase().replace(currency, '').replace(getCurrencySymbol(currency), '').trim();
}

/** Reads a typed or pasted amount. A comma before one or two final digits is the decimal point. */
export function parseAmount(text: string, currency: string): ParsedAmount {
  const numberText = removeCurrency(text, currency);
  if (numberText === '') return { errorCode: 'required' };

  const decimalSeparator = DECIMAL_COMMA_PATTERN.test(numberText) ? ',' : '.';
  const [integerText = '', decimals = '', ...surplusParts] = numberText.split(decimalSeparator);
  if (surplusParts.length > 0 || !INTEGER_PATTERN.test(integerText) || /\D/.test(decimals)) {
    return { errorCode: 'invalid' };
  }

  const decimalCount = getCurrencyDecimalCount(currency);
  if (decimals.length > decimalCount) return { errorCode: 'too_many_decimals' };
  const value = new Big(`${integerText.replace(/\D/g, '') || '0'}.${decimals || '0'}`);
  return value.gt(0) ? { amount: value.toFixed(decimalCount) } : { errorCode: 'not_positive' };
}

/** Returns `text` as it was read, or unchanged if it is not an amount. */
export function formatAmountText(text: string, currency: string): string {
  const { amount } = parseAmount(text, currency);
  return amount === undefined ? text : formatMagnitude(new Big(amount), getCurrencyDecimalCount(currency));
}
