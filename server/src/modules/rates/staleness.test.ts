import { describe, expect, it } from 'vitest';

import { isStale } from './staleness.js';

describe('isStale', () => {
  it.each([
    ['3 business days are fresh', '2027-01-12', '2027-01-15', false],
    ['4 business days are stale', '2027-01-11', '2027-01-15', true],
    ['a weekend in between adds no age', '2027-01-15', '2027-01-20', false],
    ['a quote does not age on Saturday', '2027-01-12', '2027-01-16', false],
    ['Good Friday and Easter Monday add no age', '2024-03-28', '2024-04-04', false],
  ])('%s', (_rule, quoteDate, onDate, expected) => {
    expect(isStale(quoteDate, onDate)).toBe(expected);
  });
});
