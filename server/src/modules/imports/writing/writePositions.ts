import type { Transaction } from '../../../database/runInTransaction.js';
import type { ChangeCounts } from '../importTypes.js';
import { mergeRows } from './mergeRows.js';

/** Replaces the positions of each portfolio that the file names. A quantity of 0 closes a position. */
export async function writePositions(transaction: Transaction): Promise<ChangeCounts> {
  const removal = await transaction.query(`
    WITH removed AS (
      SELECT portfolio_id, instrument_id FROM omitted_positions
      UNION ALL
      SELECT portfolio_id, instrument_id FROM resolved_positions WHERE quantity = 0
    )
    DELETE FROM positions AS position
    USING removed
    WHERE position.portfolio_id = removed.portfolio_id AND position.instrument_id = removed.instrument_id`);
  await transaction.query('DELETE FROM staged_positions WHERE quantity = 0');

  const counts = await mergeRows(transaction, {
    targetTable: 'positions',
    sourceTable: 'resolved_positions',
    keyColumns: ['portfolio_id', 'instrument_id'],
    valueColumns: ['quantity', 'price', 'price_date', 'market_value_local', 'cost_local', 'accrued_interest'],
  });
  await transaction.query(`
    UPDATE portfolios
    SET
      positions_business_date = current_import.business_date,
      positions_extracted_at = current_import.extracted_at,
      positions_import_number = current_import.sequence_number
    FROM current_import
    WHERE id IN (SELECT id FROM position_portfolios)`);
  return { ...counts, removedCount: removal.rowCount ?? 0 };
}
