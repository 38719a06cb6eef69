import Big from 'big.js';

import { getCurrencyDecimalCount, getCurrencySymbol } from '../../../utils/currencies';
import { formatMagnitude } from '../../../utils/numbers';
import { removeInvisibleCharacters } from './pastedText';

const DECIMAL_COMMA_PATTERN = /,\d{0,2}$/;
/** Plain digits, or groups of three after the first. */
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}([,.'’\s]\d{3})+)$/;

type AmountErrorCode = 'required' | 'invalid' | 'not_positive' | 'too_many_decimals';

type ParsedAmount =
  { amount: string; errorCode?: undefined } | { amount?: undefined; errorCode: AmountErrorCode };

function removeAffix(text: string, affix: string): string {
  if (text.startsWith(affix)) return text.slice(affix.length).trim();
  return text.endsWith(affix) ? text.slice(0, -affix.length).trim() : text;
}

/** Any other symbol stays, so that `$500` is never read as £500, nor `12€50` as €1,250. */
function removeCurrency(text: string, currency: string): string {
  const visibleText = removeInvisibleCharacters(text).trim().toUpperCase();
  return removeAffix(removeAffix(visibleText, currency), getCurrencySymbol(currency));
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

/** Keeps the number and changes its decimals, so that `1,250.00` in pounds becomes `1,250` in yen. */
export function reformatAmountText(text: string, previousCurrency: string, currency: string): string {
  const { amount } = parseAmount(text, previousCurrency);
  return formatAmountText(amount === undefined ? text : new Big(amount).toFixed(), currency);
}
