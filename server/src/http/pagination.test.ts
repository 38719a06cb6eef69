import { expect, it } from 'vitest';

import { isCalendarDate } from './formats.js';
import { createPage, decodeCursor } from './pagination.js';

const DATES = ['2027-01-03', '2027-01-02', '2027-01-01'];

it('has no nextCursor when the rows fill exactly one page', () => {
  expect(createPage(DATES, 3, (date) => [date]).nextCursor).toBeNull();
});

it('encodes the sort keys of the last item in nextCursor', () => {
  const { nextCursor } = createPage(DATES, 2, (date) => [date]);

  expect(decodeCursor(nextCursor, [isCalendarDate])).toEqual(['2027-01-02']);
});

it('refuses a damaged cursor', () => {
  expect(() => decodeCursor('damaged', [isCalendarDate])).toThrow('cursor=damaged');
});
