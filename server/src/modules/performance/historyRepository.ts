import type { CalendarDate } from '../../calendar/calendarDates.js';
import { defineReportQuery } from '../reports/reportQuery.js';

/** A series travels as comma-separated lists, which are much faster to write and read than a row per day. */
export interface SeriesRow {
  dates: string | null;
  decimals: string | null;
}

export interface SnapshotSeriesRow extends SeriesRow {
  portfolioId: string;
  baseCurrency: string;
  /** Null while the portfolio is open. */
  closedDate: CalendarDate | null;
  flowDates: string | null;
  flowDecimals: string | null;
}

export interface HistoryRows {
  snapshotSeries: SnapshotSeriesRow[];
  rateSeries: (SeriesRow & { currency: string })[];
}

/**
 * Each portfolio's snapshots from `history_start_date`, or from its first when that is null, up to its closure.
 * The last two on or before the start are included, so a carried value and the day change are always available.
 */
export const HISTORY_TABLES_SQL = `
  snapshot_ranges AS (
    SELECT portfolio.id, portfolio.base_currency, portfolio.is_open,
      portfolio.base_currency <> scope.reporting_currency AS needs_conversion,
      least(portfolio.closed_date, scope.today) AS last_date,
      coalesce(
        (
          SELECT date
          FROM valuation_snapshots
          WHERE portfolio_id = portfolio.id AND scope.history_start_date IS NOT NULL
            AND date <= least(portfolio.closed_date, scope.history_start_date)
          ORDER BY date DESC
          OFFSET 1 LIMIT 1
        ),
        (SELECT min(date) FROM valuation_snapshots WHERE portfolio_id = portfolio.id)
      ) AS first_date
    FROM scoped_portfolios AS portfolio, scope
  )`;

const SNAPSHOT_SERIES_SQL = `
  SELECT range.id AS "portfolioId", range.base_currency AS "baseCurrency",
    CASE WHEN NOT range.is_open THEN range.last_date END AS "closedDate", series.*
  FROM snapshot_ranges AS range
  CROSS JOIN LATERAL (
    SELECT string_agg(date::text, ',') AS dates, string_agg(value::text, ',') AS decimals,
      string_agg(date::text, ',') FILTER (WHERE net_flow IS NOT NULL) AS "flowDates",
      string_agg(net_flow::text, ',') AS "flowDecimals"
    FROM (
      SELECT date, nullif(net_flows_base, 0) AS net_flow,
        CASE WHEN needs_conversion THEN coalesce(value_base_at_day_rates, value_base) ELSE value_base END AS value
      FROM valuation_snapshots
      WHERE portfolio_id = range.id AND date BETWEEN range.first_date AND range.last_date
      ORDER BY date
    ) AS snapshot
  ) AS series`;

/** The rates that convert the snapshots, from the one that applies on the first date. */
const RATE_SERIES_SQL = `
  SELECT required.currency, series.*
  FROM (
    SELECT currency, min(first_date) AS first_date
    FROM snapshot_ranges, scope, unnest(ARRAY[base_currency, reporting_currency]) AS currency
    WHERE needs_conversion
    GROUP BY currency
  ) AS required
  CROSS JOIN LATERAL (
    SELECT string_agg(date::text, ',') AS dates, string_agg(per_eur::text, ',') AS decimals
    FROM (
      SELECT rate_date AS date, per_eur FROM find_fx_rate(required.currency, required.first_date)
      UNION ALL
      (
        SELECT date, per_eur::numeric
        FROM fx_rates
        WHERE currency = required.currency AND date > required.first_date AND date <= (SELECT today FROM scope)
        ORDER BY date
      )
    ) AS rate
  ) AS series`;

export const HISTORY_SQL_BY_NAME = { snapshotSeries: SNAPSHOT_SERIES_SQL, rateSeries: RATE_SERIES_SQL };

export const queryHistory = defineReportQuery<HistoryRows>([HISTORY_TABLES_SQL], HISTORY_SQL_BY_NAME);
