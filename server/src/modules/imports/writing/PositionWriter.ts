import type { Transaction } from '../../../database/runInTransaction.js';
import type { ChangeCounts } from '../importTypes.js';
import { analyseGrownTable } from './mergeRows.js';

const VALUE_COLUMNS = [
  'quantity',
  'price',
  'price_date',
  'market_value_local',
  'cost_local',
  'accrued_interest',
];

function listValueColumns(alias: string): string {
  return VALUE_COLUMNS.map((name) => `${alias}.${name}`).join(', ');
}

function buildUpsertSql(conditionSql: string): string {
  return `
    WITH written AS (
      INSERT INTO positions (portfolio_id, instrument_id, ${VALUE_COLUMNS.join(', ')})
      -- A duplicate is reported later, with its line, so it must not fail this statement.
      SELECT DISTINCT ON (staged.portfolio_id, staged.instrument_id) portfolio.id, instrument.id, ${listValueColumns('staged')}
      FROM staged_positions AS staged
      JOIN portfolios AS portfolio ON portfolio.external_id = staged.portfolio_id
      JOIN instruments AS instrument ON instrument.external_id = staged.instrument_id
      WHERE staged.quantity <> 0 AND (${conditionSql})
      ON CONFLICT (portfolio_id, instrument_id) DO UPDATE
      SET (${VALUE_COLUMNS.join(', ')}) = (${listValueColumns('excluded')})
      WHERE (${listValueColumns('positions')}) <> (${listValueColumns('excluded')})
      -- An updated row carries the lock of ON CONFLICT in xmax; an inserted one has none.
      RETURNING xmax = 0 AS is_added
    )
    SELECT is_added AS "isAdded", count(*)::integer AS "rowCount" FROM written GROUP BY is_added`;
}

const REMOVAL_SQL = `
  WITH removed AS (
    SELECT portfolio_id, instrument_id FROM omitted_positions
    UNION ALL
    SELECT portfolio_id, instrument_id FROM resolved_positions WHERE quantity = 0
  )
  DELETE FROM positions AS position
  USING removed
  WHERE position.portfolio_id = removed.portfolio_id AND position.instrument_id = removed.instrument_id`;

const PORTFOLIO_DATES_SQL = `
  UPDATE portfolios
  SET
    positions_business_date = current_import.business_date,
    positions_extracted_at = current_import.extracted_at,
    positions_import_number = current_import.sequence_number
  FROM current_import
  WHERE id IN (SELECT id FROM position_portfolios)`;

/**
 * Replaces the positions of each portfolio that the file names. Writing them is the longest step of a night's
 * import, so it runs while the file is still being parsed; a refusal rolls it back with everything else.
 */
export class PositionWriter {
  private readonly counts = { addedCount: 0, changedCount: 0 };

  constructor(private readonly transaction: Transaction) {}

  /** Writes the staged rows from `firstLine` on whose portfolio and instrument are already stored. */
  async writeBatch(firstLine: number): Promise<void> {
    await this.upsertRows('line >= $1', [firstLine]);
  }

  /** Writes the rows of new portfolios and instruments, and removes the omitted and the closed positions. */
  async completeReplacement(): Promise<ChangeCounts> {
    await this.upsertRows(
      `staged.portfolio_id IN (SELECT portfolio_id FROM new_portfolios)
       OR staged.instrument_id IN (SELECT instrument_id FROM new_instruments)`,
    );
    const removal = await this.transaction.query(REMOVAL_SQL);
    await this.transaction.query(PORTFOLIO_DATES_SQL);
    await analyseGrownTable(this.transaction, 'positions', this.counts.addedCount);
    return { ...this.counts, removedCount: removal.rowCount ?? 0 };
  }

  private async upsertRows(conditionSql: string, values: unknown[] = []): Promise<void> {
    const sql = buildUpsertSql(conditionSql);
    const { rows } = await this.transaction.query<{ isAdded: boolean; rowCount: number }>(sql, values);
    for (const { isAdded, rowCount } of rows)
      this.counts[isAdded ? 'addedCount' : 'changedCount'] += rowCount;
  }
}
