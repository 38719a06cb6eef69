import type { CalendarDate } from '../../calendar/calendarDates.js';
import type { Schemas } from '../../http/apiTypes.js';
import { getDecimalPlaces } from '../../money/currencies.js';
import { roundFixedPoint } from '../../money/fixedPoint.js';
import type { ReportScope } from '../reports/reportScope.js';
import type { DailyValue } from './dailyValues.js';
import { getPreviousMonthEnd, getPreviousYearEnd, selectCompletePeriod } from './periods.js';
import { calculateReturnPercent } from './timeWeightedReturn.js';

function measurePeriod(days: DailyValue[], currency: string): Schemas['PeriodPerformance'] {
  const openingValue = days.at(0)?.value ?? null;
  const closingValue = days.at(-1)?.value ?? null;
  if (openingValue === null || closingValue === null) return { valueChange: null, returnPercent: null };
  return {
    valueChange: roundFixedPoint(closingValue - openingValue, getDecimalPlaces(currency)),
    returnPercent: calculateReturnPercent(days),
  };
}

export function summarisePerformance(
  days: DailyValue[],
  { today, reportingCurrency }: ReportScope,
): Schemas['PerformanceSummary'] {
  return {
    day: measurePeriod(days.length < 2 ? [] : days.slice(-2), reportingCurrency),
    monthToDate: measurePeriod(selectCompletePeriod(days, getPreviousMonthEnd(today)), reportingCurrency),
    yearToDate: measurePeriod(selectCompletePeriod(days, getPreviousYearEnd(today)), reportingCurrency),
  };
}

export function calculateYearToDateReturn(days: DailyValue[], today: CalendarDate): string | null {
  return calculateReturnPercent(selectCompletePeriod(days, getPreviousYearEnd(today)));
}
