import { expect, it } from 'vitest';

import { getBusinessDayOnOrBefore, isBusinessDay, subtractBusinessDays } from './businessDays.js';

it.each([
  ['a Saturday', '2027-01-09'],
  ['Easter Monday', '2024-04-01'],
  ['the substitute for a Christmas Day at a weekend', '2027-12-27'],
  ['the summer bank holiday of England and Wales', '2027-08-30'],
])('excludes %s', (_description, date) => {
  expect(isBusinessDay(date)).toBe(false);
});

it('includes a bank holiday of Scotland only', () => {
  expect(isBusinessDay('2024-01-02')).toBe(true);
});

it('falls back over the Easter weekend', () => {
  expect(getBusinessDayOnOrBefore('2024-04-01')).toBe('2024-03-28');
});

it('skips a weekend and a bank holiday when subtracting', () => {
  expect(subtractBusinessDays('2027-01-05', 3)).toBe('2026-12-30');
});
