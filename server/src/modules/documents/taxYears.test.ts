import { describe, expect, it } from 'vitest';

import { getTaxYear, isTaxYear } from './taxYears.js';

describe('getTaxYear', () => {
  it.each([
    ['2026-01-01', '2025/26'],
    ['2026-04-05', '2025/26'],
    ['2026-04-06', '2026/27'],
    ['2026-12-31', '2026/27'],
    ['1999-06-01', '1999/00'],
  ])('puts %s in %s', (date, expectedTaxYear) => {
    expect(getTaxYear(date)).toBe(expectedTaxYear);
  });
});

describe('isTaxYear', () => {
  it.each(['2025/26', '1999/00'])('accepts %s', (text) => {
    expect(isTaxYear(text)).toBe(true);
  });

  it.each(['2025/27', '2025/25', '2025', '25/26', 'NaN/aN', ''])('refuses "%s"', (text) => {
    expect(isTaxYear(text)).toBe(false);
  });
});
