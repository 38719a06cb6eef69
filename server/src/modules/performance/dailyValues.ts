import type { CalendarDate } from '../../calendar/calendarDates.js';
import type { FixedPoint } from '../../money/fixedPoint.js';
import { createLatestRowFinder } from './datedRows.js';

export interface DailyValue {
  date: CalendarDate;
  /** The value at the end of the day, or null when a rate is missing. */
  value: FixedPoint | null;
  netFlow: FixedPoint;
}

export interface KnownDailyValue extends DailyValue {
  value: FixedPoint;
}

export interface DailyRate {
  date: CalendarDate;
  perEur: FixedPoint;
}

export function hasKnownValue(day: DailyValue): day is KnownDailyValue {
  return day.value !== null;
}

/** Converts each day at the latest rates on or before it. */
export function convertDailyValues(
  days: KnownDailyValue[],
  fromRates: DailyRate[],
  toRates: DailyRate[],
): DailyValue[] {
  const findFromRate = createLatestRowFinder(fromRates);
  const findToRate = createLatestRowFinder(toRates);
  return days.map(({ date, value, netFlow }) => {
    const fromRate = findFromRate(date);
    const toRate = findToRate(date);
    if (!fromRate || !toRate) return { date, value: null, netFlow: 0n };
    return {
      date,
      value: (value * toRate.perEur) / fromRate.perEur,
      netFlow: (netFlow * toRate.perEur) / fromRate.perEur,
    };
  });
}

/** Ends `days` at zero on `closedDate`. The remaining value is an outflow, so the closure is not a loss. */
export function closeDailyValues(days: DailyValue[], closedDate: CalendarDate): DailyValue[] {
  const lastDay = days.at(-1);
  if (!lastDay || lastDay.value === 0n) return days;
  const isClosedOnLastDay = lastDay.date === closedDate;
  const openDays = isClosedOnLastDay ? days.slice(0, -1) : days;
  const bookedFlow = isClosedOnLastDay ? lastDay.netFlow : 0n;
  // An unknown last value makes every period that holds the closure unknown, so its outflow is never used.
  const remainingValue = lastDay.value ?? 0n;
  return [...openDays, { date: closedDate, value: 0n, netFlow: bookedFlow - remainingValue }];
}

function addPortfolioToTotals(totals: DailyValue[], days: DailyValue[]): void {
  const findLatestDay = createLatestRowFinder(days);
  for (const total of totals) {
    const day = findLatestDay(total.date);
    if (!day) continue;
    if (day.value === null || total.value === null) {
      total.value = null;
      continue;
    }
    total.value += day.value;
    if (day.date === total.date) total.netFlow += day === days[0] ? day.value : day.netFlow;
  }
}

/**
 * Sums values and flows by day. A portfolio's value is carried over the days that it lacks, and its first value
 * is an inflow in place of that day's flows.
 */
export function combineDailyValues(portfolioDays: DailyValue[][]): DailyValue[] {
  if (portfolioDays.length <= 1) return portfolioDays[0] ?? [];
  const dates = new Set<CalendarDate>();
  for (const days of portfolioDays) days.forEach(({ date }) => dates.add(date));
  const totals = [...dates].sort().map((date): DailyValue => ({ date, value: 0n, netFlow: 0n }));
  for (const days of portfolioDays) addPortfolioToTotals(totals, days);
  return totals;
}
