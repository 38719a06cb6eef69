import { isWeekend, parseISO } from 'date-fns';
import Holidays from 'date-holidays';

import { addCalendarDays, type CalendarDate } from './calendarDates.js';

const holidayCalendar = new Holidays('GB', 'ENG', { types: ['public'] });
const bankHolidaysByYear = new Map<string, Set<CalendarDate>>();

function getBankHolidays(year: string): Set<CalendarDate> {
  let bankHolidays = bankHolidaysByYear.get(year);
  if (!bankHolidays) {
    bankHolidays = new Set(holidayCalendar.getHolidays(year).map(({ date }) => date.slice(0, 10)));
    bankHolidaysByYear.set(year, bankHolidays);
  }
  return bankHolidays;
}

/** Business days exclude weekends and the bank holidays of England and Wales. */
export function isBusinessDay(date: CalendarDate): boolean {
  return !isWeekend(parseISO(date)) && !getBankHolidays(date.slice(0, 4)).has(date);
}

export function getBusinessDayOnOrBefore(date: CalendarDate): CalendarDate {
  return isBusinessDay(date) ? date : getBusinessDayOnOrBefore(addCalendarDays(date, -1));
}

export function subtractBusinessDays(date: CalendarDate, dayCount: number): CalendarDate {
  if (dayCount === 0) return date;
  return subtractBusinessDays(getBusinessDayOnOrBefore(addCalendarDays(date, -1)), dayCount - 1);
}
