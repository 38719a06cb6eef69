import { isValid, parseISO } from 'date-fns';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const DATE_PATTERN = /^[12]\d{3}-\d{2}-\d{2}$/;
const TIME_PATTERN = /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;
const DATE_LENGTH = 'YYYY-MM-DD'.length;

export function isUuid(text: string): boolean {
  return UUID_PATTERN.test(text);
}

/** Accepts an existing `YYYY-MM-DD` date in the years 1000 to 2999. */
export function isCalendarDate(text: string): boolean {
  return DATE_PATTERN.test(text) && isValid(parseISO(text));
}

/** Accepts an ISO 8601 timestamp with an explicit UTC offset. */
export function isTimestamp(text: string): boolean {
  return isCalendarDate(text.slice(0, DATE_LENGTH)) && TIME_PATTERN.test(text.slice(DATE_LENGTH));
}
