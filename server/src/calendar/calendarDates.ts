import { tzOffset } from '@date-fns/tz';
import { addDays, addMinutes, addMonths, differenceInCalendarDays, formatISO, parseISO } from 'date-fns';

const BANK_TIME_ZONE = 'Europe/London';

/** A date without a time, as `YYYY-MM-DD`. Two of them compare correctly as strings. */
export type CalendarDate = string;

function formatCalendarDate(date: Date): CalendarDate {
  return formatISO(date, { representation: 'date' });
}

/** Returns the date in London at `instant`. */
export function getBankDate(instant: Date): CalendarDate {
  return addMinutes(instant, tzOffset(BANK_TIME_ZONE, instant)).toISOString().slice(0, 10);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatCalendarDate(addDays(parseISO(date), dayCount));
}

/** Clamps to the end of a shorter month: 31 March less one month is 28 February. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return formatCalendarDate(addMonths(parseISO(date), monthCount));
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
