import type { Transaction } from '../../../database/runInTransaction.js';
import type { ChangeCounts } from '../importTypes.js';
import { createTemporaryTable } from '../temporaryTables.js';
import { mergeRows } from './mergeRows.js';

/** A corrected flow is listed twice: where it was, and where it is now. */
const CHANGED_FLOWS_SQL = `
  SELECT version.portfolio_id, version.date
  FROM resolved_transactions AS resolved
  LEFT JOIN transactions AS stored USING (external_id)
  CROSS JOIN LATERAL (
    VALUES
      (stored.portfolio_id, stored.booking_date, stored.type),
      (resolved.portfolio_id, resolved.booking_date, resolved.type)
  ) AS version (portfolio_id, date, type)
  WHERE version.type IN ('deposit', 'withdrawal')
    AND (stored.portfolio_id, stored.type, stored.booking_date, stored.amount, stored.currency, stored.is_cancelled)
      IS DISTINCT FROM (
        resolved.portfolio_id, resolved.type, resolved.booking_date, resolved.amount, resolved.currency,
        resolved.is_cancelled
      )`;

/** Writes the transactions, and leaves the booking dates of the flows that changed in `changed_flows`. */
export async function writeTransactions(transaction: Transaction): Promise<ChangeCounts> {
  await createTemporaryTable(transaction, 'changed_flows', CHANGED_FLOWS_SQL);
  return mergeRows(transaction, {
    targetTable: 'transactions',
    sourceTable: 'resolved_transactions',
    keyColumns: ['external_id'],
    valueColumns: [
      'portfolio_id',
      'instrument_id',
      'type',
      'trade_date',
      'value_date',
      'booking_date',
      'quantity',
      'amount',
      'currency',
      'description',
      'is_cancelled',
    ],
    insertOnlyColumns: ['first_import_number'],
  });
}
