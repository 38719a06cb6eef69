import type { CalendarDate } from '../../calendar/calendarDates.js';
import { queryRows, type Database } from '../../database/queries.js';
import type { DailyRate, KnownDailyValue } from './dailyValues.js';
import { parseFixedPoint } from './fixedPoint.js';
import type { ReportScope } from './reportScope.js';

export interface PortfolioSnapshots {
  portfolioId: string;
  baseCurrency: string;
  /** Null while the portfolio is open. */
  closedDate: CalendarDate | null;
  days: KnownDailyValue[];
}

/** A series travels as comma-separated lists, which pg reads several times faster than a row per day. */
interface SeriesRow {
  dates: string | null;
  decimals: string | null;
}

interface SnapshotSeriesRow extends SeriesRow, Omit<PortfolioSnapshots, 'days'> {
  netFlowByDate: Partial<Record<CalendarDate, string>> | null;
}

function parseSeries<Row>(series: SeriesRow, createRow: (date: CalendarDate, decimal: string) => Row): Row[] {
  if (series.dates === null || series.decimals === null) return [];
  const decimals = series.decimals.split(',');
  return series.dates.split(',').map((date, index) => createRow(date, decimals[index] as string));
}

/**
 * Lists each portfolio's snapshots from `startDate`, or from its first when that is null, up to its closure. The
 * last two on or before `startDate` are included, so a carried value and the day change are always available.
 */
export async function listSnapshots(
  database: Database,
  { userId, portfolioId, today }: ReportScope,
  startDate: CalendarDate | null,
): Promise<PortfolioSnapshots[]> {
  const rows = await queryRows<SnapshotSeriesRow>(
    database,
    `SELECT portfolio.id AS "portfolioId", portfolio.base_currency AS "baseCurrency",
       CASE WHEN NOT is_open(portfolio.closed_date, $3) THEN portfolio.closed_date END AS "closedDate",
       series.dates, series.decimals, series.net_flow_by_date AS "netFlowByDate"
     FROM portfolios AS portfolio
     LEFT JOIN LATERAL (
       SELECT date
       FROM valuation_snapshots
       WHERE portfolio_id = portfolio.id AND date <= $4 AND date <= least(portfolio.closed_date, $3)
       ORDER BY date DESC
       OFFSET 1 LIMIT 1
     ) AS earliest ON true
     CROSS JOIN LATERAL (
       SELECT string_agg(date::text, ',') AS dates, string_agg(value_base::text, ',') AS decimals,
         json_object_agg(date, net_flows_base::text) FILTER (WHERE net_flows_base <> 0) AS net_flow_by_date
       FROM (
         SELECT date, value_base, net_flows_base
         FROM valuation_snapshots
         WHERE portfolio_id = portfolio.id
           AND date BETWEEN coalesce(earliest.date, '-infinity') AND least(portfolio.closed_date, $3)
         ORDER BY date
       ) AS snapshot
     ) AS series
     WHERE portfolio.user_id = $1 AND ($2::uuid IS NULL OR portfolio.id = $2)`,
    [userId, portfolioId, today, startDate],
  );
  return rows.map(({ dates, decimals, netFlowByDate, ...portfolio }) => ({
    ...portfolio,
    days: parseSeries({ dates, decimals }, (date, value) => {
      const netFlow = netFlowByDate?.[date];
      return { date, value: parseFixedPoint(value), netFlow: netFlow ? parseFixedPoint(netFlow) : 0n };
    }),
  }));
}

/** Lists each currency's rates from the one that applies on `startDate`. */
export async function listDailyRates(
  database: Database,
  currencies: string[],
  startDate: CalendarDate,
): Promise<Map<string, DailyRate[]>> {
  const rows = await queryRows<SeriesRow & { currency: string }>(
    database,
    `SELECT requested.currency, series.dates, series.decimals
     FROM unnest($1::text[]) AS requested (currency)
     CROSS JOIN LATERAL (
       SELECT string_agg(date::text, ',') AS dates, string_agg(per_eur::text, ',') AS decimals
       FROM (
         SELECT rate_date AS date, per_eur FROM find_fx_rate(requested.currency, $2)
         UNION ALL
         (SELECT date, per_eur FROM fx_rates WHERE currency = requested.currency AND date > $2 ORDER BY date)
       ) AS rate
     ) AS series`,
    [currencies, startDate],
  );
  return new Map(
    rows.map((row) => [
      row.currency,
      parseSeries(row, (date, perEur) => ({ date, perEur: parseFixedPoint(perEur) })),
    ]),
  );
}
