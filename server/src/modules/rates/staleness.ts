import { getBusinessDayOnOrBefore, subtractBusinessDays } from '../../calendar/businessDays.js';
import type { CalendarDate } from '../../calendar/calendarDates.js';

const MAX_AGE_BUSINESS_DAYS = 3;

const oldestFreshDateByDate = new Map<CalendarDate, CalendarDate>();

function getOldestFreshDate(onDate: CalendarDate): CalendarDate {
  let oldestFreshDate = oldestFreshDateByDate.get(onDate);
  if (!oldestFreshDate) {
    oldestFreshDate = subtractBusinessDays(getBusinessDayOnOrBefore(onDate), MAX_AGE_BUSINESS_DAYS);
    oldestFreshDateByDate.set(onDate, oldestFreshDate);
  }
  return oldestFreshDate;
}

/** Tells whether a price or rate of `quoteDate` is more than 3 business days old on `onDate`. */
export function isStale(quoteDate: CalendarDate, onDate: CalendarDate): boolean {
  return quoteDate < getOldestFreshDate(onDate);
}
