import type { Pool } from 'pg';

import type { Schemas } from '../../http/apiTypes.js';
import { roundOptionalMoney } from '../../money/optionalAmounts.js';
import { selectChartPoints } from '../performance/chartPoints.js';
import { combineDailyValues } from '../performance/dailyValues.js';
import { summarisePerformance } from '../performance/performanceSummary.js';
import { getPeriodStartDate, selectAvailablePeriod } from '../performance/periods.js';
import { createPortfolioHistories } from '../performance/portfolioHistories.js';
import { formatMaturity } from '../portfolios/maturityService.js';
import { sortByValue } from '../portfolios/slices.js';
import {
  getLatestExtractionTime,
  getTotalValue,
  listAllocation,
  listCurrencyHoldings,
  summarisePortfolio,
} from '../portfolios/valuation.js';
import type { ReportScope } from '../reports/reportScope.js';
import { queryDashboard } from './dashboardRepository.js';

const SPARKLINE_POINT_COUNT = 100;

export async function getDashboard(pool: Pool, scope: ReportScope): Promise<Schemas['Dashboard']> {
  const { reportingCurrency, today } = scope;
  const historyStartDate = getPeriodStartDate('1Y', today);
  const { users, portfolios, totals, maturities, ...historyRows } = await queryDashboard(pool, scope, {
    historyStartDate,
  });
  const histories = createPortfolioHistories(historyRows, reportingCurrency);
  const summaries = portfolios.map((portfolio) => summarisePortfolio(portfolio, totals, histories, scope));
  const days = combineDailyValues(histories.map((history) => history.days));
  const sparklineDays = selectAvailablePeriod(days, historyStartDate);
  return {
    clientName: users[0].fullName,
    currentDate: today,
    reportingCurrency,
    totalValue: roundOptionalMoney(getTotalValue(totals), reportingCurrency),
    asOf: getLatestExtractionTime(portfolios),
    staleValueCount: summaries.reduce((count, summary) => count + summary.staleValueCount, 0),
    performance: summarisePerformance(days, scope),
    sparkline: selectChartPoints(sparklineDays, SPARKLINE_POINT_COUNT, reportingCurrency),
    allocation: listAllocation(totals, reportingCurrency),
    currencyHoldings: listCurrencyHoldings(totals, reportingCurrency),
    portfolios: sortByValue(summaries),
    nextMaturities: maturities.map((maturity) => formatMaturity(maturity, reportingCurrency)),
  };
}
