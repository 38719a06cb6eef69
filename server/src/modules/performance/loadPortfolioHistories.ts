import type { CalendarDate } from '../../calendar/calendarDates.js';
import type { Transaction } from '../../database/runInTransaction.js';
import { closeDailyValues, convertDailyValues, type DailyRate, type DailyValue } from './dailyValues.js';
import { listDailyRates, listSnapshots, type PortfolioSnapshots } from './historyRepository.js';
import type { ReportScope } from './reportScope.js';

export interface PortfolioHistory {
  portfolioId: string;
  isOpen: boolean;
  days: DailyValue[];
}

async function loadRequiredRates(
  transaction: Transaction,
  portfolios: PortfolioSnapshots[],
  reportingCurrency: string,
): Promise<Map<string, DailyRate[]>> {
  const foreignPortfolios = portfolios.filter(({ baseCurrency }) => baseCurrency !== reportingCurrency);
  const [firstDate] = foreignPortfolios.flatMap(({ days }) => days[0]?.date ?? []).sort();
  if (!firstDate) return new Map();
  const currencies = new Set([
    reportingCurrency,
    ...foreignPortfolios.map(({ baseCurrency }) => baseCurrency),
  ]);
  return listDailyRates(transaction, [...currencies], firstDate);
}

/** Loads the daily values of the portfolios in `scope`, closed ones included, in the reporting currency. */
export async function loadPortfolioHistories(
  transaction: Transaction,
  scope: ReportScope,
  startDate: CalendarDate | null,
): Promise<PortfolioHistory[]> {
  const { reportingCurrency } = scope;
  const portfolios = await listSnapshots(transaction, scope, startDate);
  const ratesByCurrency = await loadRequiredRates(transaction, portfolios, reportingCurrency);
  const getRates = (currency: string): DailyRate[] => ratesByCurrency.get(currency) ?? [];

  return portfolios.map(({ portfolioId, baseCurrency, closedDate, days }) => {
    const convertedDays =
      baseCurrency === reportingCurrency
        ? days
        : convertDailyValues(days, getRates(baseCurrency), getRates(reportingCurrency));
    return {
      portfolioId,
      isOpen: closedDate === null,
      days: closedDate === null ? convertedDays : closeDailyValues(convertedDays, closedDate),
    };
  });
}
