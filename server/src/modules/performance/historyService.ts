import type { Pool } from 'pg';

import { runInReadOnlyTransaction, type Transaction } from '../../database/runInTransaction.js';
import type { Schemas } from '../../http/apiTypes.js';
import { createPortfolioNotFoundError, type ReportScope } from '../reports/reportScope.js';
import { listMonthlyReturns, listYearlyReturns } from './calendarReturns.js';
import { createChangeBreakdown, findValueChange, type ValueChange } from './changeBreakdown.js';
import { selectChartPoints } from './chartPoints.js';
import { combineDailyValues, type DailyValue } from './dailyValues.js';
import { createLatestRowFinder } from './datedRows.js';
import { queryHistory } from './historyRepository.js';
import { sumIncomeAndFees, type BookingRange } from './incomeRepository.js';
import {
  getPeriodStartDate,
  selectAvailablePeriod,
  selectCompletePeriod,
  type HistoryPeriod,
} from './periods.js';
import { createPortfolioHistories, type PortfolioHistory } from './portfolioHistories.js';
import { calculateReturnPercent } from './timeWeightedReturn.js';

const MAX_CHART_POINT_COUNT = 400;

/** A portfolio's bookings count between its own snapshots, which can differ from the combined ones. */
function listBookingRanges(histories: PortfolioHistory[], { opening, closing }: ValueChange): BookingRange[] {
  return histories.flatMap(({ portfolioId, days }) => {
    const findLatestDay = createLatestRowFinder(days);
    const openingDay = findLatestDay(opening.date) ?? days[0];
    const closingDay = findLatestDay(closing.date);
    if (!openingDay || !closingDay) return [];
    return { portfolioId, openingDate: openingDay.date, closingDate: closingDay.date };
  });
}

async function loadChangeBreakdown(
  transaction: Transaction,
  histories: PortfolioHistory[],
  periodDays: DailyValue[],
  currency: string,
): Promise<Schemas['ChangeBreakdown'] | null> {
  const valueChange = findValueChange(periodDays);
  if (!valueChange) return null;
  const incomeAndFees = await sumIncomeAndFees(
    transaction,
    listBookingRanges(histories, valueChange),
    currency,
  );
  return createChangeBreakdown(valueChange, incomeAndFees, currency);
}

export function getHistory(
  pool: Pool,
  scope: ReportScope,
  period: HistoryPeriod,
): Promise<Schemas['ValuationHistory']> {
  const { portfolioId, reportingCurrency, today } = scope;
  const startDate = period === 'MAX' ? null : getPeriodStartDate(period, today);
  // The monthly returns cover at least a year.
  const monthlyStartDate = period === 'MAX' || period === '3Y' ? startDate : getPeriodStartDate('1Y', today);

  return runInReadOnlyTransaction(pool, async (transaction) => {
    const rows = await queryHistory(transaction, scope, { historyStartDate: monthlyStartDate });
    const histories = createPortfolioHistories(rows, reportingCurrency);
    if (portfolioId !== null && !histories[0]?.isOpen) throw createPortfolioNotFoundError(scope);
    const days = combineDailyValues(histories.map((history) => history.days));
    const periodDays = startDate ? selectAvailablePeriod(days, startDate) : days;
    // PostgreSQL sums the income and fees while the returns are calculated.
    const pendingBreakdown = loadChangeBreakdown(transaction, histories, periodDays, reportingCurrency);
    return {
      period,
      reportingCurrency,
      returnPercent: calculateReturnPercent(startDate ? selectCompletePeriod(days, startDate) : days),
      points: selectChartPoints(periodDays, MAX_CHART_POINT_COUNT, reportingCurrency),
      monthlyReturns: listMonthlyReturns(days, monthlyStartDate),
      yearlyReturns: period === 'MAX' ? listYearlyReturns(days) : [],
      changeBreakdown: await pendingBreakdown,
    };
  });
}
