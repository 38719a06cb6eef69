import { max } from 'date-fns';

import type { CalendarDate } from '../../calendar/calendarDates.js';
import type { Schemas } from '../../http/apiTypes.js';
import { roundOptionalMoney } from '../../money/optionalAmounts.js';
import { calculateYearToDateReturn } from '../performance/performanceSummary.js';
import type { PortfolioHistory } from '../performance/portfolioHistories.js';
import { isStale } from '../rates/staleness.js';
import type { ReportScope } from '../reports/reportScope.js';
import type { Portfolio } from './portfolioRepository.js';
import { createSlices } from './slices.js';
import type { TotalsRow } from './totalsRepository.js';

/** Returns the unrounded total, or null when a rate is missing. */
export function getTotalValue(totals: TotalsRow[]): string | null {
  return totals.find((row) => row.groupedBy === 'nothing')?.value ?? null;
}

export function listAllocation(totals: TotalsRow[], reportingCurrency: string): Schemas['AllocationSlice'][] {
  const subtotals = totals.filter((row) => row.groupedBy === 'assetClass');
  return createSlices(subtotals, getTotalValue(totals)).map(({ assetClass, value, percent }) => ({
    assetClass,
    value: roundOptionalMoney(value, reportingCurrency),
    percent,
  }));
}

export function listCurrencyHoldings(
  totals: TotalsRow[],
  reportingCurrency: string,
): Schemas['CurrencyHolding'][] {
  const subtotals = totals.filter((row) => row.groupedBy === 'currency');
  return createSlices(subtotals, getTotalValue(totals)).map(({ currency, value, percent }) => ({
    currency,
    value: roundOptionalMoney(value, reportingCurrency),
    percent,
  }));
}

export function getLatestExtractionTime(portfolios: Portfolio[]): string | null {
  const times = portfolios.flatMap(({ extractedAt }) => extractedAt ?? []);
  return times.length > 0 ? max(times).toISOString() : null;
}

function countStaleValues(totals: TotalsRow[], portfolioId: string, today: CalendarDate): number {
  return totals
    .filter((row) => row.groupedBy === 'dates')
    .filter((group) => group.portfolioId === portfolioId)
    .filter((group) => isStale(group.priceDate, today) || isStale(group.rateDate, group.valuationDate))
    .reduce((count, group) => count + group.holdingCount, 0);
}

export function summarisePortfolio(
  { id, name, mandate, baseCurrency }: Portfolio,
  totals: TotalsRow[],
  histories: PortfolioHistory[],
  { reportingCurrency, today }: ReportScope,
): Schemas['PortfolioSummary'] {
  const total = totals.filter((row) => row.groupedBy === 'portfolio').find((row) => row.portfolioId === id);
  const days = histories.find(({ portfolioId }) => portfolioId === id)?.days ?? [];
  return {
    id,
    name,
    mandate,
    baseCurrency,
    // A portfolio without holdings has no row.
    value: roundOptionalMoney(total ? total.value : 0, reportingCurrency),
    yearToDateReturnPercent: calculateYearToDateReturn(days, today),
    staleValueCount: countStaleValues(totals, id, today),
  };
}
