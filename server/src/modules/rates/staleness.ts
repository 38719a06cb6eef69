import { getBusinessDayOnOrBefore, subtractBusinessDays } from '../../calendar/businessDays.js';
import type { CalendarDate } from '../../calendar/calendarDates.js';
import { memoizeByDate } from '../../calendar/memoizeByDate.js';

const MAX_AGE_BUSINESS_DAYS = 3;

const getOldestFreshDate = memoizeByDate((onDate) =>
  subtractBusinessDays(getBusinessDayOnOrBefore(onDate), MAX_AGE_BUSINESS_DAYS),
);

/** Tells whether a price or rate of `quoteDate` is more than 3 business days old on `onDate`. */
export function isStale(quoteDate: CalendarDate | null, onDate: CalendarDate): boolean {
  return quoteDate !== null && quoteDate < getOldestFreshDate(onDate);
}
