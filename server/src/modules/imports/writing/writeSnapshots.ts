import type { CalendarDate } from '../../../calendar/calendarDates.js';
import type { Transaction } from '../../../database/runInTransaction.js';
import type { ChangeCounts } from '../importTypes.js';
import { createTemporaryTable } from '../temporaryTables.js';
import { mergeRows } from './mergeRows.js';
import { recountFlows } from './snapshotFlows.js';
import { revalueDerivedSnapshots, writeDerivedSnapshots } from './writeDerivedSnapshots.js';

/**
 * A file's net flows replace the stored ones and override the transactions, with two exceptions for 0. A repeated
 * 0 leaves a flow that was loaded since, and a 0 in every row of a portfolio leaves its flows to its transactions.
 */
const SUPPLIED_SNAPSHOTS_SQL = `
  SELECT
    portfolio_id, date, supplied.value_base, false AS is_derived, NULL::local_value[] AS local_values,
    NULL::numeric AS value_base_at_day_rates, supplied.net_flows_base AS supplied_flows_base,
    CASE WHEN is_repeated_zero THEN stored.net_flows_base ELSE supplied.net_flows_base END AS net_flows_base,
    NOT is_repeated_zero AND stored.transaction_flows_base <> 0 AS needs_rematching,
    NOT is_repeated_zero
      AND portfolio_id IN (SELECT DISTINCT portfolio_id FROM resolved_snapshots WHERE net_flows_base <> 0)
      AS overrides_transactions
  FROM resolved_snapshots AS supplied
  LEFT JOIN valuation_snapshots AS stored USING (portfolio_id, date)
  CROSS JOIN LATERAL (
    SELECT (supplied.net_flows_base = 0 AND stored.supplied_flows_base = 0) IS TRUE AS is_repeated_zero
  ) AS comparison`;

/** Per portfolio, the earliest date whose snapshot or flows the import has touched. */
const CHANGED_HISTORIES_SQL = `
  SELECT portfolio_id, min(date) AS first_date
  FROM (
    SELECT portfolio_id, date FROM changed_flows
    UNION ALL SELECT portfolio_id, date FROM supplied_snapshots
    UNION ALL SELECT portfolio_id, date FROM revalued_snapshots
    UNION ALL SELECT portfolio_id, date FROM derived_snapshots
  ) AS change
  GROUP BY portfolio_id`;

async function clearRebasedFlows(transaction: Transaction): Promise<void> {
  await transaction.query(`
    UPDATE valuation_snapshots
    SET net_flows_base = 0, transaction_flows_base = 0, supplied_flows_base = NULL
    WHERE portfolio_id IN (SELECT id FROM rebased_portfolios)`);
}

async function writeSuppliedSnapshots(transaction: Transaction): Promise<ChangeCounts> {
  await createTemporaryTable(transaction, 'supplied_snapshots', SUPPLIED_SNAPSHOTS_SQL);
  // The transactions are matched afresh against new net flows.
  await transaction.query(`
    UPDATE valuation_snapshots AS snapshot
    SET transaction_flows_base = 0
    FROM supplied_snapshots AS supplied
    WHERE snapshot.portfolio_id = supplied.portfolio_id AND snapshot.date = supplied.date AND needs_rematching`);
  return mergeRows(transaction, {
    targetTable: 'valuation_snapshots',
    sourceTable: 'supplied_snapshots',
    keyColumns: ['portfolio_id', 'date'],
    valueColumns: [
      'value_base',
      'value_base_at_day_rates',
      'net_flows_base',
      'supplied_flows_base',
      'is_derived',
      'local_values',
    ],
  });
}

async function restoreOverridingFlows(transaction: Transaction): Promise<void> {
  await transaction.query(`
    UPDATE valuation_snapshots AS snapshot
    SET net_flows_base = supplied.net_flows_base
    FROM recounted_flows
    JOIN supplied_snapshots AS supplied USING (portfolio_id, date)
    WHERE snapshot.portfolio_id = supplied.portfolio_id AND snapshot.date = supplied.date
      AND overrides_transactions AND snapshot.net_flows_base <> supplied.net_flows_base`);
}

/** Brings the valuation history up to date, and returns the counts of the snapshots file. */
export async function writeSnapshots(
  transaction: Transaction,
  firstChangedRateDate: CalendarDate | null,
): Promise<ChangeCounts> {
  await clearRebasedFlows(transaction);
  const counts = await writeSuppliedSnapshots(transaction);
  await revalueDerivedSnapshots(transaction, firstChangedRateDate);
  await writeDerivedSnapshots(transaction);
  await createTemporaryTable(transaction, 'changed_histories', CHANGED_HISTORIES_SQL);
  await recountFlows(transaction);
  await restoreOverridingFlows(transaction);
  return counts;
}
