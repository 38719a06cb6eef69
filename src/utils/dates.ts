import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const DATE_PATTERNS = {
  date: 'd MMM yyyy', // 7 Jan 2027
  dateTime: 'd MMM yyyy, HH:mm', // 7 Jan 2027, 18:00
  weekdayDate: 'EEE d MMM yyyy', // Thu 7 Jan 2027
  weekdayDayMonth: 'EEE d MMM', // Thu 7 Jan
  dayMonth: 'd MMM', // 7 Jan
  dayMonthTime: 'd MMM, HH:mm', // 7 Jan, 18:00
  monthYear: 'MMMM yyyy', // January 2027
  shortMonthYear: 'MMM yyyy', // Jan 2027
  day: 'd',
  month: 'MMM',
  year: 'yyyy',
  time: 'HH:mm',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Formats a `YYYY-MM-DD` date as it is, or an ISO timestamp in the device's time zone. */
export function formatDate(isoValue: string, style: DateStyle = 'date'): string {
  return format(parseISO(isoValue), DATE_PATTERNS[style]);
}

/** Returns local noon of a `YYYY-MM-DD` date, which no daylight saving change moves to another day. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(`${calendarDate}T12:00:00`);
}

/** Returns the local day of `date` as `YYYY-MM-DD`. */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}
