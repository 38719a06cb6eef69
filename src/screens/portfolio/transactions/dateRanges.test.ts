import { createCustomRange, listPresetRanges } from './dateRanges';

it.each([
  ['2027-05-31', { label: 'Last 3 months', from: '2027-02-28' }],
  ['2027-04-05', { label: 'This tax year', from: '2026-04-06' }],
  ['2027-04-06', { label: 'This tax year', from: '2027-04-06' }],
  ['2027-01-08', { label: 'Last tax year', from: '2025-04-06', to: '2026-04-05' }],
])('on %s offers %j', (currentDate, expectedRange) => {
  expect(listPresetRanges(currentDate)).toContainEqual(expectedRange);
});

it.each([
  ['2026-03-01', '2026-06-30', '1 Mar – 30 Jun 2026'],
  ['2025-03-01', '2026-06-30', '1 Mar 2025 – 30 Jun 2026'],
])('labels the range from %s to %s as %s', (from, to, expectedLabel) => {
  expect(createCustomRange(from, to).label).toBe(expectedLabel);
});
