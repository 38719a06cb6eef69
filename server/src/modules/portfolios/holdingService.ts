import type { Pool } from 'pg';

import { ApiError } from '../../http/ApiError.js';
import type { Schemas } from '../../http/apiTypes.js';
import { getPeriodStartDate } from '../performance/periods.js';
import { createPortfolioHistories } from '../performance/portfolioHistories.js';
import { createPortfolioNotFoundError, type ReportScope } from '../reports/reportScope.js';
import { queryHoldings, queryPositionDetail } from './holdingRepository.js';
import { formatCashHolding, formatPosition, formatPositionDetail } from './holdingResponses.js';
import { getLatestExtractionTime, getTotalValue, listAllocation, summarisePortfolio } from './valuation.js';

export async function listPositions(pool: Pool, scope: ReportScope): Promise<Schemas['PositionList']> {
  const { reportingCurrency, today } = scope;
  const rows = await queryHoldings(pool, scope, { historyStartDate: getPeriodStartDate('YTD', today) });
  const [portfolio] = rows.portfolios;
  if (!portfolio) throw createPortfolioNotFoundError(scope);
  const portfolioValue = getTotalValue(rows.totals);
  return {
    reportingCurrency,
    asOf: getLatestExtractionTime([portfolio]),
    portfolio: summarisePortfolio(
      portfolio,
      rows.totals,
      createPortfolioHistories(rows, reportingCurrency),
      scope,
    ),
    allocation: listAllocation(rows.totals, reportingCurrency),
    items: rows.positions.map((position) => formatPosition(position, portfolioValue, scope)),
    cashAccounts: rows.cashAccounts.map((account) => formatCashHolding(account, portfolioValue, scope)),
  };
}

export async function getPosition(
  pool: Pool,
  scope: ReportScope,
  instrumentId: string,
): Promise<Schemas['PositionDetail']> {
  const rows = await queryPositionDetail(pool, scope, { instrumentId });
  const [portfolio] = rows.portfolios;
  if (!portfolio) throw createPortfolioNotFoundError(scope);
  const [position] = rows.positions;
  if (!position) {
    throw new ApiError(
      'not_found',
      `portfolioId=${portfolio.id} has no position in instrumentId=${instrumentId}`,
    );
  }
  return formatPositionDetail(position, { name: portfolio.name, value: getTotalValue(rows.totals) }, scope);
}
