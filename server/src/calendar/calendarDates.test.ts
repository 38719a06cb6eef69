import { expect, it } from 'vitest';

import { addCalendarDays, addCalendarMonths, countDaysBetween, getBankDate } from './calendarDates.js';

it.each([
  ['2027-06-30T23:30:00Z', '2027-07-01'],
  ['2027-06-30T22:59:59Z', '2027-06-30'],
  ['2027-12-31T23:30:00Z', '2027-12-31'],
])('gives the London date of %s as %s', (instant, expectedDate) => {
  expect(getBankDate(new Date(instant))).toBe(expectedDate);
});

it('adds days across the start of summer time', () => {
  expect(addCalendarDays('2027-03-27', 2)).toBe('2027-03-29');
});

it('clamps to the end of a shorter month', () => {
  expect(addCalendarMonths('2027-03-31', -1)).toBe('2027-02-28');
});

it('counts whole days across the end of summer time', () => {
  expect(countDaysBetween('2027-10-30', '2027-11-01')).toBe(2);
});
