import { getBusinessDayOnOrBefore } from '../../calendar/businessDays.js';
import { addCalendarDays, addCalendarMonths, type CalendarDate } from '../../calendar/calendarDates.js';
import { memoizeByDate } from '../../calendar/memoizeByDate.js';
import type { Schemas } from '../../http/apiTypes.js';
import type { DailyValue } from './dailyValues.js';
import { countRowsOnOrBefore } from './datedRows.js';

export type HistoryPeriod = Schemas['HistoryPeriod'];

const MONTH_COUNT_BY_PERIOD = { '1M': 1, '3M': 3, '6M': 6, '1Y': 12, '3Y': 36 };

const getLatestBusinessDay = memoizeByDate(getBusinessDayOnOrBefore);

export const getPreviousMonthEnd = memoizeByDate((date) => addCalendarDays(`${date.slice(0, 7)}-01`, -1));

export const getPreviousYearEnd = memoizeByDate((date) => addCalendarDays(`${date.slice(0, 4)}-01-01`, -1));

/** Returns the date whose closing value opens `period`. */
export function getPeriodStartDate(period: Exclude<HistoryPeriod, 'MAX'>, today: CalendarDate): CalendarDate {
  return period === 'YTD'
    ? getPreviousYearEnd(today)
    : addCalendarMonths(today, -MONTH_COUNT_BY_PERIOD[period]);
}

/** Finds the day that holds the value on `date`, falling back over non-business days only. */
export function findValueIndex(days: DailyValue[], date: CalendarDate): number | undefined {
  const index = countRowsOnOrBefore(days, date) - 1;
  const day = days[index];
  return day && day.date >= getLatestBusinessDay(date) ? index : undefined;
}

/** Returns the days from the period's opening value onwards, or no days when it has no opening value. */
export function selectCompletePeriod(days: DailyValue[], startDate: CalendarDate): DailyValue[] {
  const openingIndex = findValueIndex(days, startDate);
  return openingIndex === undefined ? [] : days.slice(openingIndex);
}

/** Returns the days that the period has, with or without an opening value. */
export function selectAvailablePeriod(days: DailyValue[], startDate: CalendarDate): DailyValue[] {
  return days.slice(findValueIndex(days, startDate) ?? countRowsOnOrBefore(days, startDate));
}
