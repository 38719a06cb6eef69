import Big from 'big.js';

import type { InvalidCell } from './cellParser.js';

const MAX_INTEGER_DIGIT_COUNT = 15;
const MAX_DECIMAL_PLACE_COUNT = 30;
/** From this many digits, a spreadsheet shows and saves a number rounded, in scientific notation. */
const SPREADSHEET_ROUNDING_DIGIT_COUNT = 12;

const STORABLE_PATTERN = new RegExp(
  `^-?\\d{1,${MAX_INTEGER_DIGIT_COUNT}}(?:\\.\\d{1,${MAX_DECIMAL_PLACE_COUNT}})?$`,
);
const NEGATIVE_PATTERN = /^(?:[-−](.+)|(.+)-|\((.+)\))$/;
const GROUPED_PATTERN = /^[1-9]\d{0,2}([,'’\p{Zs}])\d{3}(?:\1\d{3})*(?:\.\d+)?$/u;
const UNGROUPED_PATTERN = /^(\d+\.?\d*|\.\d+)(e[+-]?\d{1,3})?$/i;
const DECIMAL_COMMA_PATTERN = /^[\d.\p{Zs}]*,\d+$/u;

function splitSign(text: string): { sign: '' | '-'; magnitude: string } {
  const match = NEGATIVE_PATTERN.exec(text);
  const magnitude = match?.[1] ?? match?.[2] ?? match?.[3];
  return magnitude ? { sign: '-', magnitude } : { sign: '', magnitude: text.replace(/^\+/, '') };
}

function parseMagnitude(text: string, delimiter: string): string | InvalidCell {
  const isGrouped = GROUPED_PATTERN.test(text);
  // A spreadsheet delimits by semicolon where the decimal separator is a comma, so 1,234 can mean 1.234 there.
  if (DECIMAL_COMMA_PATTERN.test(text) && (!isGrouped || delimiter === ';')) {
    return { reason: 'has a comma that could be a decimal separator; write it as 1234.50 or 1,234.50' };
  }
  const ungroupedText = isGrouped ? text.replaceAll(/[^\d.]/g, '') : text;
  const [, mantissa, exponent] = UNGROUPED_PATTERN.exec(ungroupedText) ?? [];
  if (!mantissa) return { reason: 'is not a number; write it as 1234.50, without a symbol or unit' };

  const magnitude = new Big(ungroupedText);
  const integerDigitCount = magnitude.e + 1;
  const hasEveryDigit = !exponent || mantissa.replace('.', '').length >= integerDigitCount;
  if (integerDigitCount >= SPREADSHEET_ROUNDING_DIGIT_COUNT && !hasEveryDigit) {
    return { reason: 'has been rounded to scientific notation by a spreadsheet; export all of its digits' };
  }
  return magnitude.toFixed();
}

export function parseDecimal(text: string, delimiter: string): string | InvalidCell {
  if (STORABLE_PATTERN.test(text)) return text;

  const { sign, magnitude } = splitSign(text);
  const result = parseMagnitude(magnitude, delimiter);
  if (typeof result !== 'string') return result;
  if (STORABLE_PATTERN.test(result)) return sign + result;
  return {
    reason: `exceeds ${MAX_INTEGER_DIGIT_COUNT} digits before the point or ${MAX_DECIMAL_PLACE_COUNT} after it`,
  };
}

export function parseNonNegativeDecimal(text: string, delimiter: string): string | InvalidCell {
  const result = parseDecimal(text, delimiter);
  return typeof result === 'string' && new Big(result).lt(0) ? { reason: 'must not be negative' } : result;
}

export function parsePositiveDecimal(text: string, delimiter: string): string | InvalidCell {
  const result = parseDecimal(text, delimiter);
  return typeof result === 'string' && new Big(result).lte(0) ? { reason: 'must be greater than 0' } : result;
}

export function parsePercentage(text: string, delimiter: string): string | InvalidCell {
  return parseDecimal(text.replace(/ ?%$/, ''), delimiter);
}
