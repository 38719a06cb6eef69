import type { CalendarDate } from '../../calendar/calendarDates.js';
import { parseFixedPoint, type FixedPoint } from '../../money/fixedPoint.js';
import {
  closeDailyValues,
  convertDailyValues,
  type DailyRate,
  type DailyValue,
  type KnownDailyValue,
} from './dailyValues.js';
import { createLatestRowFinder } from './datedRows.js';
import type { HistoryRows, SeriesRow, SnapshotSeriesRow } from './historyRepository.js';

export interface PortfolioHistory {
  portfolioId: string;
  isOpen: boolean;
  days: DailyValue[];
}

function parseSeries<Row>(
  series: SeriesRow,
  createRow: (date: CalendarDate, value: FixedPoint) => Row,
): Row[] {
  if (series.dates === null || series.decimals === null) return [];
  const decimals = series.decimals.split(',');
  return series.dates
    .split(',')
    .map((date, index) => createRow(date, parseFixedPoint(decimals[index] as string)));
}

function parseSnapshots(series: SnapshotSeriesRow): KnownDailyValue[] {
  const flowSeries = { dates: series.flowDates, decimals: series.flowDecimals };
  const findLatestFlow = createLatestRowFinder(parseSeries(flowSeries, (date, amount) => ({ date, amount })));
  return parseSeries(series, (date, value) => {
    const flow = findLatestFlow(date);
    return { date, value, netFlow: flow?.date === date ? flow.amount : 0n };
  });
}

function parseRates(series: SeriesRow): DailyRate[] {
  return parseSeries(series, (date, perEur) => ({ date, perEur }));
}

/** Returns the daily values of each portfolio, closed ones included, in the reporting currency. */
export function createPortfolioHistories(
  { snapshotSeries, rateSeries }: HistoryRows,
  reportingCurrency: string,
): PortfolioHistory[] {
  const ratesByCurrency = new Map(rateSeries.map((series) => [series.currency, parseRates(series)]));
  const getRates = (currency: string): DailyRate[] => ratesByCurrency.get(currency) ?? [];

  return snapshotSeries.map((series) => {
    const { portfolioId, baseCurrency, closedDate } = series;
    const snapshots = parseSnapshots(series);
    const days =
      baseCurrency === reportingCurrency
        ? snapshots
        : convertDailyValues(snapshots, getRates(baseCurrency), getRates(reportingCurrency));
    return {
      portfolioId,
      isOpen: closedDate === null,
      days: closedDate === null ? days : closeDailyValues(days, closedDate),
    };
  });
}
