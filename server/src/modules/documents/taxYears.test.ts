import { describe, expect, it } from 'vitest';

import { getTaxYear, parseTaxYear } from './taxYears.js';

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

describe('parseTaxYear', () => {
  it.each([
    ['2025/26', '2025/26'],
    ['2025-2026', '2025/26'],
    ['1999/00', '1999/00'],
  ])('reads %s as %s', (text, expectedTaxYear) => {
    expect(parseTaxYear(text)).toBe(expectedTaxYear);
  });

  it.each(['2025/27', '2025/25', '2025', '25/26', 'NaN/aN', ''])('refuses "%s"', (text) => {
    expect(parseTaxYear(text)).toBeUndefined();
  });
});
