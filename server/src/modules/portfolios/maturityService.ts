import type { Pool } from 'pg';

import { runInReadOnlyTransaction, type Transaction } from '../../database/runInTransaction.js';
import type { Schemas } from '../../http/apiTypes.js';
import { roundOptionalMoney } from '../../money/optionalAmounts.js';
import { roundMoney } from '../../money/rounding.js';
import type { ReportScope } from '../performance/reportScope.js';
import { listMaturityRows, type MaturityRow } from './maturityRepository.js';
import { getOpenPortfolio } from './portfolioRepository.js';

const DUE_SOON_DAYS = 30;

function formatMaturity(
  { year, yearAmount, ...row }: MaturityRow,
  reportingCurrency: string,
): Schemas['Maturity'] {
  return {
    ...row,
    isDueSoon: row.daysToMaturity <= DUE_SOON_DAYS,
    amountLocal: roundMoney(row.amountLocal, row.currency),
    amount: roundOptionalMoney(row.amount, reportingCurrency),
  };
}

function createLadder(rows: MaturityRow[], reportingCurrency: string): Schemas['MaturityYear'][] {
  const amountByYear = new Map(rows.map(({ year, yearAmount }) => [year, yearAmount]));
  return [...amountByYear].map(([year, amount]) => ({
    year,
    amount: roundOptionalMoney(amount, reportingCurrency),
  }));
}

export async function listNextMaturities(
  transaction: Transaction,
  scope: ReportScope,
  maxCount: number,
): Promise<Schemas['Maturity'][]> {
  const rows = await listMaturityRows(transaction, scope, maxCount);
  return rows.map((row) => formatMaturity(row, scope.reportingCurrency));
}

export function listMaturities(pool: Pool, scope: ReportScope): Promise<Schemas['MaturityList']> {
  const { portfolioId, reportingCurrency } = scope;
  return runInReadOnlyTransaction(pool, async (transaction) => {
    if (portfolioId !== null) await getOpenPortfolio(transaction, scope);
    const rows = await listMaturityRows(transaction, scope, null);
    return {
      reportingCurrency,
      items: rows.map((row) => formatMaturity(row, reportingCurrency)),
      ladder: createLadder(rows, reportingCurrency),
    };
  });
}
