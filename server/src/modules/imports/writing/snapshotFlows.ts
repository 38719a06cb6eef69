import type { CalendarDate } from '../../../calendar/calendarDates.js';
import type { Transaction } from '../../../database/runInTransaction.js';
import { createTemporaryTable } from '../temporaryTables.js';

/**
 * Sums the deposits and withdrawals of each snapshot from `first_date` on, for each `portfolio_id` of `scopeSql`.
 * A flow converts at its snapshot's date, as the cash that it changed does, so that it makes no gain or loss.
 * OFFSET 0 keeps a subquery as an index lookup per portfolio: the statistics can predate every flow, and a
 * join planned for none would be quadratic.
 */
function buildFlowTotalsSql(scopeSql: string): string {
  return `
    WITH scope AS MATERIALIZED (
      SELECT portfolio.id AS portfolio_id, portfolio.base_currency, coalesce(
        (SELECT max(date) FROM valuation_snapshots WHERE portfolio_id = portfolio.id AND date < change.first_date),
        '-infinity'
      ) AS last_unchanged_date
      FROM (${scopeSql}) AS change
      JOIN portfolios AS portfolio ON portfolio.id = change.portfolio_id
    ),
    flows AS (
      SELECT scope.portfolio_id, snapshot.date, convert_amount(flow.amount, from_per_eur, to_per_eur) AS amount
      FROM scope
      CROSS JOIN LATERAL (
        SELECT booking_date, amount, currency
        FROM transactions
        WHERE portfolio_id = scope.portfolio_id AND booking_date > last_unchanged_date
          AND type IN ('deposit', 'withdrawal') AND NOT is_cancelled
        OFFSET 0
      ) AS flow
      CROSS JOIN LATERAL (
        SELECT date
        FROM valuation_snapshots
        WHERE portfolio_id = scope.portfolio_id AND date >= flow.booking_date
        ORDER BY date
        LIMIT 1
      ) AS snapshot
      LEFT JOIN LATERAL find_cross_rate(flow.currency, scope.base_currency, snapshot.date) ON true
      UNION ALL
      -- Gives a total of 0 to a snapshot that has lost all of its flows.
      SELECT scope.portfolio_id, snapshot.date, 0
      FROM scope
      CROSS JOIN LATERAL (
        SELECT date
        FROM valuation_snapshots
        WHERE portfolio_id = scope.portfolio_id AND date > last_unchanged_date AND transaction_flows_base <> 0
        OFFSET 0
      ) AS snapshot
    )
    SELECT portfolio_id, date, complete_total(sum(amount), every(amount IS NOT NULL)) AS amount
    FROM flows
    GROUP BY portfolio_id, date`;
}

function buildFlowUpdateSql(totalsTable: string, netFlowsSql: string): string {
  return `
    UPDATE valuation_snapshots AS snapshot
    SET transaction_flows_base = total.amount, net_flows_base = ${netFlowsSql}
    FROM ${totalsTable} AS total
    WHERE snapshot.portfolio_id = total.portfolio_id AND snapshot.date = total.date
      AND snapshot.transaction_flows_base IS DISTINCT FROM total.amount`;
}

/** The part of a snapshots file's net flows that no loaded transaction accounts for. Otherwise 0. */
const UNMATCHED_FLOWS_SQL = '(net_flows_base - transaction_flows_base)';

/** Converts the stored flows at new rates. Net flows that are still as a snapshots file gave them stay so. */
export async function reconvertFlows(
  transaction: Transaction,
  firstChangedRateDate: CalendarDate,
): Promise<void> {
  const scopeSql =
    'SELECT id AS portfolio_id, $1::date AS first_date FROM previous_portfolios WHERE snapshot_date >= $1';
  await createTemporaryTable(transaction, 'reconverted_flows', buildFlowTotalsSql(scopeSql), [
    firstChangedRateDate,
  ]);
  const netFlowsSql = `CASE
    WHEN net_flows_base = supplied_flows_base THEN net_flows_base
    ELSE total.amount + ${UNMATCHED_FLOWS_SQL}
  END`;
  await transaction.query(buildFlowUpdateSql('reconverted_flows', netFlowsSql));
}

/**
 * Counts each flow of `changed_histories` in the first snapshot on or after its booking date. A change in the
 * transactions first uses up the unmatched flows, so a flow that a snapshots file already gave counts once.
 */
export async function recountFlows(transaction: Transaction): Promise<void> {
  const scopeSql = 'SELECT portfolio_id, first_date FROM changed_histories';
  await createTemporaryTable(transaction, 'recounted_flows', buildFlowTotalsSql(scopeSql));
  const stillUnmatchedSql = `clamp_amount(net_flows_base - total.amount, 0, ${UNMATCHED_FLOWS_SQL})`;
  const netFlowsSql = `total.amount + ${stillUnmatchedSql}`;
  await transaction.query(buildFlowUpdateSql('recounted_flows', netFlowsSql));
}
