import type { CellParser, InvalidCell } from './cellParser.js';

const MAX_TEXT_LENGTH = 500;
const MAX_ID_LENGTH = 100;

const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,]\d+)?E\+\d+$/i;
const NUMBER_FORMAT_PATTERN = /^(?:\d+\.00?|\d{1,3}(?:,\d{3})+(?:\.00)?)$/;
/** Market data writes a minor unit with a lower-case last letter: GBp, ZAc. */
const MINOR_UNIT_PATTERN = /^[A-Z]{2}[a-z]$/;

/** Joins the lines of a multi-line cell, so that the result has no tab or line break. */
export function parseText(text: string): string | InvalidCell {
  if (text.length > MAX_TEXT_LENGTH) return { reason: `is longer than ${MAX_TEXT_LENGTH} characters` };
  if (text.includes('\uFFFD'))
    return { reason: 'has bytes that are not UTF-8; save the file as "CSV UTF-8"' };
  if (!/\p{Cc}/u.test(text)) return text;

  const singleLineText = text.replaceAll(/\s+/g, ' ');
  return /\p{Cc}/u.test(singleLineText) ? { reason: 'contains a control character' } : singleLineText;
}

export function parseId(text: string): string | InvalidCell {
  if (text.length > MAX_ID_LENGTH) return { reason: `is longer than ${MAX_ID_LENGTH} characters` };
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    return { reason: 'has been rounded to scientific notation by a spreadsheet; export the column as text' };
  }
  if (NUMBER_FORMAT_PATTERN.test(text)) {
    return { reason: 'has been formatted as a number; export the column as text' };
  }
  return parseText(text);
}

export function parseCurrency(text: string): string | InvalidCell {
  if (!/^[a-z]{3}$/i.test(text)) return { reason: 'is not a three-letter currency code such as GBP' };
  const currency = text.toUpperCase();
  if (MINOR_UNIT_PATTERN.test(text) || currency === 'GBX') {
    return {
      reason: 'names a minor unit such as pence; write GBP, with amounts in pounds and price_unit=pence',
    };
  }
  return currency;
}

export function parseBoolean(text: string): string | InvalidCell {
  if (/^(?:true|t|yes|y|1)$/i.test(text)) return 'true';
  return /^(?:false|f|no|n|0)$/i.test(text) ? 'false' : { reason: 'must be true or false' };
}

export function createEnumParser(values: string[]): CellParser {
  return (text) => {
    const normalisedText = text.toLowerCase().replaceAll(/[\s-]+/g, '_');
    return (
      values.find((value) => value === normalisedText) ?? { reason: `must be one of ${values.join(', ')}` }
    );
  };
}
