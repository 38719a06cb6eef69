import { describe, expect, it } from 'vitest';

import { createEnumParser, parseBoolean, parseCurrency, parseId, parseText } from './textParsers.js';

const parseAssetClass = createEnumParser(['equity', 'fixed_income']);

describe('text cells', () => {
  it.each([
    ['Fixed Income', 'fixed_income', parseAssetClass],
    ['EQUITY', 'equity', parseAssetClass],
    ['gbp', 'GBP', parseCurrency],
    ['Yes', 'true', parseBoolean],
    ['FALSE', 'false', parseBoolean],
    ['004217', '004217', parseId],
    ['=1+1', '=1+1', parseText],
    ['Alder\r\nplc', 'Alder plc', parseText],
  ])('reads %j as %s', (text, expectedValue, parseCell) => {
    expect(parseCell(text)).toBe(expectedValue);
  });

  it.each([
    ['bond', 'one of equity, fixed_income', parseAssetClass],
    ['GBp', 'pence', parseCurrency],
    ['GBX', 'pence', parseCurrency],
    ['£', 'three-letter', parseCurrency],
    ['maybe', 'true or false', parseBoolean],
    ['1.23457E+11', 'scientific notation', parseId],
    ['20004417.0', 'formatted as a number', parseId],
    ['20,004,417', 'formatted as a number', parseId],
    ['a\u0000b', 'control character', parseText],
  ])('refuses %j with its cause', (text, expectedCause, parseCell) => {
    expect(parseCell(text).reason).toContain(expectedCause);
  });
});
