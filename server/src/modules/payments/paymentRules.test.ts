import { describe, expect, it } from 'vitest';

import { checkAmount, checkExecutionDate, checkReference, normalizeReference } from './paymentRules.js';

describe('checkAmount', () => {
  it.each([
    ['GBP', '0.01'],
    ['GBP', '3500'],
    ['JPY', '100'],
    ['KWD', '1.001'],
  ])('accepts %s %s', (currency, amount) => {
    expect(checkAmount('amount', amount, currency)).toEqual([]);
  });

  it.each([
    ['GBP', '1.001', 'too_many_decimals'],
    ['GBP', '1.000', 'too_many_decimals'],
    ['JPY', '100.5', 'too_many_decimals'],
    ['GBP', '1e3', 'invalid'],
    ['GBP', 'NaN', 'invalid'],
    ['GBP', '1,000', 'invalid'],
    ['GBP', '9999999999999999', 'invalid'],
    ['GBP', '0.00', 'not_positive'],
    ['GBP', '-5', 'not_positive'],
  ])('refuses %s %s as %s', (currency, amount, code) => {
    expect(checkAmount('amount', amount, currency)).toMatchObject([{ code }]);
  });
});

describe('normalizeReference', () => {
  it('trims the reference', () => {
    expect(normalizeReference(' INV 2291\n')).toBe('INV 2291');
  });

  it.each(['INV–22', 'INV\u201122', '\u202AINV-\u200B22\u202C'])(
    'reads the pasted %j as INV-22',
    (reference) => {
      expect(normalizeReference(reference)).toBe('INV-22');
    },
  );

  it('straightens a curly apostrophe', () => {
    expect(normalizeReference('ST CEDD’S')).toBe("ST CEDD'S");
  });
});

describe('checkReference', () => {
  it.each(['A', 'a'.repeat(18), "/-?:().,'+& 9"])('accepts %j', (reference) => {
    expect(checkReference(reference)).toEqual([]);
  });

  it.each([
    ['', 'required'],
    ['a'.repeat(19), 'too_long'],
    ['INV #1', 'invalid_characters'],
    ['CAFÉ', 'invalid_characters'],
    ['A\nB', 'invalid_characters'],
  ])('refuses %j as %s', (reference, code) => {
    expect(checkReference(reference)).toMatchObject([{ code }]);
  });
});

describe('checkExecutionDate', () => {
  it.each(['2027-02-30', '08/01/2027', ''])('refuses %j as invalid', (date) => {
    expect(checkExecutionDate(date, '2027-01-08')).toMatchObject([{ code: 'invalid' }]);
  });
});
