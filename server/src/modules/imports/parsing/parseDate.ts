import { isExists } from 'date-fns';

import type { InvalidCell } from './cellParser.js';

const MIN_YEAR = 1900;
const MAX_YEAR = 2999;
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');

/** Days 1 to 28 exist in every month, so most dates need no calendar. */
const COMMON_DATE_PATTERN = /^20\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])$/;

/** Any other time, or any other UTC offset, could belong to the neighbouring day in London. */
const MIDNIGHT_SUFFIX_PATTERN = /[T ]0?0:00(?::00(?:\.0+)?)?(?:Z|\+00:?00)?$/;

const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/,
  /^(?<day>\d\d?)[-/.](?<month>\d\d?)[-/.](?<year>\d{4})$/,
  /^(?<day>\d\d?)[-/ ]?(?<month>[a-z]{3,9})[-/ ]?(?<year>\d{4})$/i,
  /^(?<month>[a-z]{3,9}) (?<day>\d\d?),? (?<year>\d{4})$/i,
  /^(?<year>20[2-9]\d)(?<month>\d\d)(?<day>\d\d)$/,
];

/** Returns 0 for an unknown name. */
function parseMonth(text: string): number {
  return Number(text) || MONTH_NAMES.findIndex((name) => name.startsWith(text.toLowerCase())) + 1;
}

function composeDate(year: number, month: number, day: number): string | InvalidCell {
  if (year < MIN_YEAR || year > MAX_YEAR)
    return { reason: `is outside the years ${MIN_YEAR} to ${MAX_YEAR}` };
  if (isExists(year, month - 1, day)) {
    return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  }
  return isExists(year, day - 1, month)
    ? { reason: 'has the month first; write every date of the file as 2026-04-30 or 30/04/2026' }
    : { reason: 'is not an existing date' };
}

export function parseDate(text: string): string | InvalidCell {
  if (COMMON_DATE_PATTERN.test(text)) return text;

  const dateText = text.replace(MIDNIGHT_SUFFIX_PATTERN, '');
  for (const pattern of DATE_PATTERNS) {
    const { year, month, day } = pattern.exec(dateText)?.groups ?? {};
    if (month) return composeDate(Number(year), parseMonth(month), Number(day));
  }
  return { reason: 'is not a date with a four-digit year and no time; write it as 2026-04-30 or 30/04/2026' };
}
