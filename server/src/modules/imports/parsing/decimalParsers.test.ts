import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  parseDecimal,
  parseNonNegativeDecimal,
  parsePercentage,
  parsePositiveDecimal,
} from './decimalParsers.js';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 3_000 };

const decimals = fc
  .tuple(fc.bigInt(-99_999_999_999n, 99_999_999_999n), fc.integer({ min: 0, max: 8 }))
  .map(([digits, scale]) => new Big(`${digits}e-${scale}`));
const formatIn = (locale, value) =>
  new Intl.NumberFormat(locale, { maximumFractionDigits: 8 }).format(value.toFixed());

describe('parseDecimal', () => {
  it.each([
    ['1,234.50', '1234.5'],
    ['250,000', '250000'],
    ['1 234 567.5', '1234567.5'],
    ['1.2E+3', '1200'],
    ['1.5e-05', '0.000015'],
    ['1.23456789012E+11', '123456789012'],
    ['+.5', '0.5'],
    ['−50.25', '-50.25'],
    ['(1,050.25)', '-1050.25'],
    ['50.25-', '-50.25'],
    ['123456789012345.678901234567', '123456789012345.678901234567'],
  ])('reads %s as %s', (text, expectedValue) => {
    expect(parseDecimal(text, ',')).toBe(expectedValue);
  });

  it.each([
    ['12,5', 'decimal separator'],
    ['0,125', 'decimal separator'],
    ['1.234,50', 'decimal separator'],
    ['1.23457E+11', 'rounded'],
    ['1,23.4', 'not a number'],
    ['NaN', 'not a number'],
    ['0x10', 'not a number'],
    ['450p', 'not a number'],
    ['(-5)', 'not a number'],
    ['1234567890123456', 'exceeds 15 digits'],
  ])('refuses %s with its cause', (text, expectedCause) => {
    expect(parseDecimal(text, ',').reason).toContain(expectedCause);
  });

  it('refuses 1,234 in a file delimited by semicolons', () => {
    expect(parseDecimal('1,234', ';').reason).toContain('decimal separator');
  });

  it('reads any number that is written plainly, grouped or with an exponent', () => {
    const formats = fc.constantFrom(
      (value) => value.toFixed(),
      (value) => formatIn('en-GB', value),
      (value) => value.toExponential(),
    );

    fc.assert(
      fc.property(decimals, formats, (value, formatValue) => value.eq(parseDecimal(formatValue(value), ','))),
      PROPERTY_OPTIONS,
    );
  });

  it('refuses any number with a decimal comma in a file delimited by semicolons', () => {
    const fractions = decimals.filter((value) => !value.round().eq(value));

    fc.assert(
      fc.property(fractions, fc.constantFrom('de-DE', 'fr-FR'), (value, locale) => {
        expect(parseDecimal(formatIn(locale, value), ';')).toHaveProperty('reason');
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives a storable number or a reason for any text', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'0019.,eE+-() '), maxLength: 8 });

    fc.assert(
      fc.property(texts, (text) => {
        expect(JSON.stringify(parseDecimal(text, ','))).toMatch(/^"-?\d{1,15}(\.\d{1,30})?"$|^\{"reason"/);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('restricted decimals', () => {
  it('refuses a negative reserved amount', () => {
    expect(parseNonNegativeDecimal('-0.01', ',')).toEqual({ reason: 'must not be negative' });
  });

  it('refuses a rate of zero', () => {
    expect(parsePositiveDecimal('0.00', ',')).toEqual({ reason: 'must be greater than 0' });
  });

  it('reads a percentage with its sign', () => {
    expect(parsePercentage('4.125%', ',')).toBe('4.125');
  });
});
