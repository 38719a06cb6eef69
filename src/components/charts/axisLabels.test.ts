import { addDays } from 'date-fns';
import fc from 'fast-check';

import { parseCalendarDate, toCalendarDate } from '../../utils/dates';
import { estimateMaxLabelWidth, listDateLabels, selectSpacedLabels } from './axisLabels';
import { createDateScale } from './lineGeometry';

const GAP = 24;

function listLabels(dates, axisWidth = 300) {
  const points = dates.map((date) => ({ date, value: '1' }));
  return listDateLabels(dates, createDateScale(points, axisWidth));
}

// Date axes of two days to 25 years, on any phone and at any text size.
const axisArbitrary = fc
  .record({
    dayCount: fc.oneof(fc.integer({ min: 2, max: 1000 }), fc.integer({ min: 2, max: 25 * 365 })),
    axisWidth: fc.integer({ min: 200, max: 400 }),
    fontScale: fc.constantFrom(0.85, 1, 2),
  })
  .map(({ dayCount, axisWidth, fontScale }) => {
    const startDate = toCalendarDate(addDays(parseCalendarDate('2027-01-07'), -dayCount));
    const allLabels = listLabels([startDate, '2027-01-07'], axisWidth);
    const labelWidth = estimateMaxLabelWidth(allLabels, fontScale);
    const labels = selectSpacedLabels(allLabels, { axisWidth, labelWidth, gap: GAP });
    return { positions: labels.map(({ position }) => position), labelWidth, axisWidth };
  });

describe('listDateLabels', () => {
  it.each([
    ['one date', ['2027-01-07'], ['7 Jan']],
    ['days', ['2027-01-05', '2027-01-07'], ['5 Jan', '6 Jan', '7 Jan']],
    ['months', ['2026-10-07', '2027-01-07'], ['Nov', 'Dec', 'Jan']],
    ['years', ['2024-01-07', '2027-01-07'], ['2025', '2026', '2027']],
  ])('labels a span of %s', (_unit, dates, expectedTexts) => {
    expect(listLabels(dates).map(({ text }) => text)).toEqual(expectedTexts);
  });

  it('adds the year to months that would repeat', () => {
    expect(listLabels(['2025-01-07', '2027-01-07'])[0].text).toBe('Feb 2025');
  });
});

describe('selectSpacedLabels', () => {
  it('keeps the gap between neighboring labels', () => {
    fc.assert(
      fc.property(axisArbitrary, ({ positions, labelWidth }) =>
        positions
          .slice(1)
          .every((position, index) => Math.round(position - positions[index]) >= labelWidth + GAP),
      ),
      { seed: 1 },
    );
  });

  it('keeps every label inside the axis', () => {
    fc.assert(
      fc.property(axisArbitrary, ({ positions, labelWidth, axisWidth }) =>
        positions.every(
          (position) => position - labelWidth / 2 >= 0 && position + labelWidth / 2 <= axisWidth,
        ),
      ),
      { seed: 1 },
    );
  });

  it('keeps at least one label', () => {
    fc.assert(
      fc.property(axisArbitrary, ({ positions }) => positions.length > 0),
      { seed: 1 },
    );
  });
});
