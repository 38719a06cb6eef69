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

/**
 * A booking system writes no position row for a portfolio that has sold everything. Once its cash holds the
 * proceeds, keeping a position that was sold in full or has matured would count that money twice.
 */
const SOLD_POSITIONS_SQL = `
  SELECT position.portfolio_id, position.instrument_id
  FROM portfolios AS portfolio
  CROSS JOIN LATERAL (
    SELECT
      instrument_id,
      sum(CASE WHEN type = 'buy' THEN -abs(quantity) ELSE abs(quantity) END) AS net_sold_quantity,
      bool_or(type = 'maturity' AND quantity IS NULL) AS has_matured
    FROM transactions
    WHERE portfolio_id = portfolio.id AND type IN ('buy', 'sell', 'maturity') AND NOT is_cancelled
      AND booking_date > portfolio.positions_business_date
      AND booking_date <= (SELECT business_date FROM current_import)
    GROUP BY instrument_id
  ) AS trades
  JOIN positions AS position ON position.portfolio_id = portfolio.id AND position.instrument_id = trades.instrument_id
  WHERE portfolio.id IN (SELECT portfolio_id FROM resolved_cash_accounts EXCEPT SELECT id FROM position_portfolios)
    AND (trades.net_sold_quantity = position.quantity OR trades.has_matured)`;

const REMOVAL_SQL = `
  WITH removed AS (
    SELECT portfolio_id, instrument_id FROM omitted_positions
    UNION ALL
    SELECT portfolio_id, instrument_id FROM resolved_positions WHERE quantity = 0
    UNION ALL
    ${SOLD_POSITIONS_SQL}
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

  /** Writes the rows of new portfolios and instruments, and removes the omitted, closed and sold positions. */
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
