import { describe, expect, it } from 'vitest';

import { addCalendarDays } from '../../calendar/calendarDates.js';
import { parseFixedPoint } from '../../money/fixedPoint.js';
import { selectChartPoints } from './chartPoints.js';

function selectValues(values, maxCount) {
  const days = values.map((value, index) => ({
    date: addCalendarDays('2027-01-01', index),
    value: parseFixedPoint(`${value}`),
  }));
  return selectChartPoints(days, maxCount, 'GBP').map(({ value }) => Number(value));
}

describe('selectChartPoints', () => {
  it('keeps every day of a short period', () => {
    expect(selectValues([5, 6, 7, 8, 9], 5)).toEqual([5, 6, 7, 8, 9]);
  });

  it('keeps the first, last, highest and lowest days of a long period, in order', () => {
    expect(selectValues([50, 51, 99, 53, 54, 55, 1, 57, 58], 4)).toEqual([50, 99, 1, 58]);
  });

  it('spaces the other days evenly', () => {
    expect(selectValues([0, 1, 2, 3, 4, 5, 6, 7, 8], 7)).toEqual([0, 2, 4, 6, 8]);
  });
});
