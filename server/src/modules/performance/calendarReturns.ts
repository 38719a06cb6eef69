import { addCalendarDays, addCalendarMonths, type CalendarDate } from '../../calendar/calendarDates.js';
import { memoizeByDate } from '../../calendar/memoizeByDate.js';
import type { Schemas } from '../../http/apiTypes.js';
import type { DailyValue } from './dailyValues.js';
import { countRowsOnOrBefore } from './datedRows.js';
import { findValueIndex, getPreviousMonthEnd, getPreviousYearEnd } from './periods.js';
import { calculateReturnPercent } from './timeWeightedReturn.js';

interface IntervalReturn {
  endDate: CalendarDate;
  returnPercent: string | null;
}

const getNextMonthEnd = memoizeByDate((monthEnd) =>
  getPreviousMonthEnd(addCalendarMonths(addCalendarDays(monthEnd, 1), 1)),
);

const getNextYearEnd = memoizeByDate((yearEnd) => addCalendarMonths(yearEnd, 12));

/** An interval needs a value at both ends, except that the last one ends at the latest day. */
function calculateIntervalReturn(
  days: DailyValue[],
  startDate: CalendarDate,
  endDate: CalendarDate,
): string | null {
  const isLastInterval = countRowsOnOrBefore(days, endDate) === days.length;
  const openingIndex = findValueIndex(days, startDate);
  const closingIndex = isLastInterval ? days.length - 1 : findValueIndex(days, endDate);
  if (openingIndex === undefined || closingIndex === undefined) return null;
  return calculateReturnPercent(days.slice(openingIndex, closingIndex + 1));
}

function listIntervalReturns(
  days: DailyValue[],
  getPreviousEnd: (date: CalendarDate) => CalendarDate,
  getNextEnd: (endDate: CalendarDate) => CalendarDate,
): IntervalReturn[] {
  const [firstDay, lastDay] = [days.at(0), days.at(-1)];
  if (!firstDay || !lastDay) return [];
  const intervalReturns: IntervalReturn[] = [];
  let startDate = getPreviousEnd(firstDay.date);
  while (startDate < lastDay.date) {
    const endDate = getNextEnd(startDate);
    intervalReturns.push({ endDate, returnPercent: calculateIntervalReturn(days, startDate, endDate) });
    startDate = endDate;
  }
  return intervalReturns;
}

/** Lists the calendar months that begin after `startDate`, or every month when it is null. */
export function listMonthlyReturns(
  days: DailyValue[],
  startDate: CalendarDate | null,
): Schemas['MonthlyReturn'][] {
  return listIntervalReturns(days, getPreviousMonthEnd, getNextMonthEnd)
    .map(({ endDate, returnPercent }) => ({ month: endDate.slice(0, 7), returnPercent }))
    .filter(({ month }) => startDate === null || `${month}-01` > startDate);
}

export function listYearlyReturns(days: DailyValue[]): Schemas['YearlyReturn'][] {
  return listIntervalReturns(days, getPreviousYearEnd, getNextYearEnd).map(({ endDate, returnPercent }) => ({
    year: Number(endDate.slice(0, 4)),
    returnPercent,
  }));
}
