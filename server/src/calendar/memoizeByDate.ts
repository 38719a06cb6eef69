import type { CalendarDate } from './calendarDates.js';

type DateFunction = (date: CalendarDate) => CalendarDate;

/** Keeps every result of `calculateDate`, so pass it dates from the clock or the database, never from a request. */
export function memoizeByDate(calculateDate: DateFunction): DateFunction {
  const resultByDate = new Map<CalendarDate, CalendarDate>();
  return (date) => {
    const result = resultByDate.get(date) ?? calculateDate(date);
    resultByDate.set(date, result);
    return result;
  };
}
