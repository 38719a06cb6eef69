import type { Pool } from 'pg';

import { runInReadOnlyTransaction } from '../../database/runInTransaction.js';
import { ApiError } from '../../http/ApiError.js';
import type { Schemas } from '../../http/apiTypes.js';
import { loadPortfolioHistories } from '../performance/loadPortfolioHistories.js';
import { getPeriodStartDate } from '../performance/periods.js';
import type { ReportScope } from '../performance/reportScope.js';
import { findPositionDetailRow, listCashHoldingRows, listPositionRows } from './holdingRepository.js';
import { formatCashHolding, formatPosition, formatPositionDetail } from './holdingResponses.js';
import { getOpenPortfolio } from './portfolioRepository.js';
import { listTotals } from './totalsRepository.js';
import { getLatestExtractionTime, getTotalValue, listAllocation, summarisePortfolio } from './valuation.js';

export function listPositions(pool: Pool, scope: ReportScope): Promise<Schemas['PositionList']> {
  return runInReadOnlyTransaction(pool, async (transaction) => {
    const portfolio = await getOpenPortfolio(transaction, scope);
    const totals = await listTotals(transaction, [portfolio.id], scope);
    const positions = await listPositionRows(transaction, portfolio.id, scope);
    const cashAccounts = await listCashHoldingRows(transaction, portfolio.id, scope);
    const histories = await loadPortfolioHistories(
      transaction,
      scope,
      getPeriodStartDate('YTD', scope.today),
    );
    const portfolioValue = getTotalValue(totals);
    return {
      reportingCurrency: scope.reportingCurrency,
      asOf: getLatestExtractionTime([portfolio]),
      portfolio: summarisePortfolio(portfolio, totals, histories, scope),
      allocation: listAllocation(totals, scope.reportingCurrency),
      items: positions.map((position) => formatPosition(position, portfolioValue, scope)),
      cashAccounts: cashAccounts.map((account) => formatCashHolding(account, portfolioValue, scope)),
    };
  });
}

export function getPosition(
  pool: Pool,
  scope: ReportScope,
  instrumentId: string,
): Promise<Schemas['PositionDetail']> {
  return runInReadOnlyTransaction(pool, async (transaction) => {
    const { id, name } = await getOpenPortfolio(transaction, scope);
    const position = await findPositionDetailRow(transaction, id, instrumentId, scope);
    if (!position) {
      throw new ApiError('not_found', `portfolioId=${id} has no position in instrumentId=${instrumentId}`);
    }
    const totals = await listTotals(transaction, [id], scope);
    return formatPositionDetail(position, { name, value: getTotalValue(totals) }, scope);
  });
}
