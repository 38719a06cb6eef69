import type { Pool } from 'pg';

import { runInReadOnlyTransaction } from '../../database/runInTransaction.js';
import type { Schemas } from '../../http/apiTypes.js';
import { roundOptionalMoney } from '../../money/optionalAmounts.js';
import { selectChartPoints } from '../performance/chartPoints.js';
import { combineDailyValues } from '../performance/dailyValues.js';
import { loadPortfolioHistories } from '../performance/loadPortfolioHistories.js';
import { summarisePerformance } from '../performance/performanceSummary.js';
import { getPeriodStartDate, selectAvailablePeriod } from '../performance/periods.js';
import type { ReportScope } from '../performance/reportScope.js';
import { listNextMaturities } from '../portfolios/maturityService.js';
import { listOpenPortfolios } from '../portfolios/portfolioRepository.js';
import { sortByValue } from '../portfolios/slices.js';
import { listTotals } from '../portfolios/totalsRepository.js';
import {
  getLatestExtractionTime,
  getTotalValue,
  listAllocation,
  listCurrencyHoldings,
  summarisePortfolio,
} from '../portfolios/valuation.js';
import { getClientName } from './dashboardRepository.js';

const SPARKLINE_POINT_COUNT = 100;
const NEXT_MATURITY_COUNT = 3;

export function getDashboard(pool: Pool, scope: ReportScope): Promise<Schemas['Dashboard']> {
  const { userId, reportingCurrency, today } = scope;
  const sparklineStartDate = getPeriodStartDate('1Y', today);

  return runInReadOnlyTransaction(pool, async (transaction) => {
    const portfolios = await listOpenPortfolios(transaction, scope);
    const portfolioIds = portfolios.map(({ id }) => id);
    const totals = await listTotals(transaction, portfolioIds, scope);
    const histories = await loadPortfolioHistories(transaction, scope, sparklineStartDate);
    const summaries = portfolios.map((portfolio) => summarisePortfolio(portfolio, totals, histories, scope));
    const days = combineDailyValues(histories.map((history) => history.days));
    const sparklineDays = selectAvailablePeriod(days, sparklineStartDate);
    return {
      clientName: await getClientName(transaction, userId),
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
      nextMaturities: await listNextMaturities(transaction, scope, NEXT_MATURITY_COUNT),
    };
  });
}
