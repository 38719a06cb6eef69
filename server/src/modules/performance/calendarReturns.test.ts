import { describe, expect, it } from 'vitest';

import { parseFixedPoint } from '../../money/fixedPoint.js';
import { listMonthlyReturns, listYearlyReturns } from './calendarReturns.js';

function createDays(valueByDate) {
  return Object.entries(valueByDate).map(([date, value]) => ({
    date,
    value: parseFixedPoint(value),
    netFlow: 0n,
  }));
}

describe('listMonthlyReturns', () => {
  it('runs each month from the last business day of the previous one, and the last month to the latest day', () => {
    const days = createDays({
      '2026-10-30': '100',
      '2026-11-30': '110',
      '2026-12-31': '99',
      '2027-01-07': '99.99',
    });

    expect(listMonthlyReturns(days, '2026-10-08')).toEqual([
      { month: '2026-11', returnPercent: '10.00' },
      { month: '2026-12', returnPercent: '-10.00' },
      { month: '2027-01', returnPercent: '1.00' },
    ]);
  });

  it('has no return for the month of the first snapshot', () => {
    const days = createDays({ '2026-12-10': '100', '2026-12-31': '110' });

    expect(listMonthlyReturns(days, null)).toEqual([{ month: '2026-12', returnPercent: null }]);
  });

  it('has no return on either side of a missing month end', () => {
    const days = createDays({ '2026-10-30': '100', '2026-11-16': '110', '2026-12-31': '120' });

    expect(listMonthlyReturns(days, '2026-10-31')).toEqual([
      { month: '2026-11', returnPercent: null },
      { month: '2026-12', returnPercent: null },
    ]);
  });
});

describe('listYearlyReturns', () => {
  it('runs each year from the last business day of the previous one', () => {
    const days = createDays({ '2023-12-29': '100', '2024-12-31': '120', '2025-03-03': '126' });

    expect(listYearlyReturns(days)).toEqual([
      { year: 2023, returnPercent: null },
      { year: 2024, returnPercent: '20.00' },
      { year: 2025, returnPercent: '5.00' },
    ]);
  });
});
