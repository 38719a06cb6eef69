import type { Pool } from 'pg';

import type { Schemas } from '../../http/apiTypes.js';
import { roundOptionalMoney } from '../../money/optionalAmounts.js';
import { roundMoney } from '../../money/rounding.js';
import { createPortfolioNotFoundError, type ReportScope } from '../reports/reportScope.js';
import { queryMaturities, type MaturityRow } from './maturityRepository.js';

const DUE_SOON_DAYS = 30;

export function formatMaturity(row: MaturityRow, reportingCurrency: string): Schemas['Maturity'] {
  return {
    ...row,
    isDueSoon: row.daysToMaturity <= DUE_SOON_DAYS,
    amountLocal: roundMoney(row.amountLocal, row.currency),
    amount: roundOptionalMoney(row.amount, reportingCurrency),
  };
}

export async function listMaturities(pool: Pool, scope: ReportScope): Promise<Schemas['MaturityList']> {
  const { portfolioId, reportingCurrency } = scope;
  const { portfolios, maturities, ladder } = await queryMaturities(pool, scope);
  if (portfolioId !== null && portfolios.length === 0) throw createPortfolioNotFoundError(scope);
  return {
    reportingCurrency,
    items: maturities.map((row) => formatMaturity(row, reportingCurrency)),
    ladder: ladder.map(({ year, amount }) => ({
      year,
      amount: roundOptionalMoney(amount, reportingCurrency),
    })),
  };
}
