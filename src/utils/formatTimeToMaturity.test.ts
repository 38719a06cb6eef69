import { formatTimeToMaturity } from './formatTimeToMaturity';

it.each([
  [0, 'Today'],
  [1, 'Tomorrow'],
  [21, 'In 21 days'],
  [90, 'In 90 days'],
  [91, 'In 3 months'],
  [700, 'In 23 months'],
  [730, 'In 2 years'],
  [3652, 'In 10 years'],
])('formats %i days as "%s"', (dayCount, expectedText) => {
  expect(formatTimeToMaturity(dayCount)).toBe(expectedText);
});
