import { parse } from 'date-fns/parse';

import { toCalendarDate } from '../../utils/dates';

// It also rules out a two-digit year, whose century is ambiguous.
const MIN_BIRTH_YEAR = 1900;
const DATE_PATTERNS = ['d M yyyy', 'do MMMM yyyy', 'yyyy M d'];

/** Adds the slashes to digits from the number pad, and leaves any other text as it is. */
export function insertDateSeparators(text: string): string {
  return text.replace(/^(\d{2})(\d{1,6})$/, '$1/$2').replace(/^(\d{2}\/\d{2})(\d{1,4})$/, '$1/$2');
}

/** Reads a past day-first or ISO date with any separators. Returns `YYYY-MM-DD`, or null if it is none. */
export function parseDateOfBirth(text: string, now: Date): string | null {
  const normalizedText = text.replace(/[\s/.,-]+/g, ' ').trim();
  const date = DATE_PATTERNS.map((pattern) => parse(normalizedText, pattern, now)).find(
    (candidate) => candidate.getFullYear() >= MIN_BIRTH_YEAR && candidate <= now,
  );
  return date ? toCalendarDate(date) : null;
}
