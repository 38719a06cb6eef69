import type { Transaction } from '../../../database/runInTransaction.js';
import type { ChangeCounts } from '../importTypes.js';

const MIN_ANALYSED_ROW_COUNT = 500;
const MIN_ANALYSED_GROWTH_RATIO = 0.1;

interface Merge {
  targetTable: string;
  /** A table or view whose columns have the names of those in `targetTable`. */
  sourceTable: string;
  keyColumns: string[];
  valueColumns: string[];
  insertOnlyColumns?: string[];
}

/** Until autovacuum caught up, queries on a table that has just grown would be planned for its old size. */
export async function analyseGrownTable(
  transaction: Transaction,
  tableName: string,
  addedCount: number,
): Promise<void> {
  if (addedCount < MIN_ANALYSED_ROW_COUNT) return;
  const grownTable = await transaction.query(
    'SELECT FROM pg_class WHERE oid = $1::regclass AND reltuples < $2',
    [tableName, addedCount / MIN_ANALYSED_GROWTH_RATIO],
  );
  if (grownTable.rowCount) await transaction.query(`ANALYZE ${tableName}`);
}

export function buildChangeConditionSql(columns: string[]): string {
  return columns.map((name) => `target.${name} IS DISTINCT FROM source.${name}`).join(' OR ');
}

/**
 * Updates the rows that differ and inserts the new ones. Only imports write these tables, one at a time, so
 * nothing can conflict; ON CONFLICT would lock every unchanged row too.
 */
export async function mergeRows(transaction: Transaction, merge: Merge): Promise<ChangeCounts> {
  const { targetTable, sourceTable, keyColumns, valueColumns, insertOnlyColumns = [] } = merge;
  const isSameKey = keyColumns.map((name) => `target.${name} = source.${name}`).join(' AND ');
  const insertedColumns = [...keyColumns, ...valueColumns, ...insertOnlyColumns].join(', ');

  const update = await transaction.query(
    `UPDATE ${targetTable} AS target
     SET ${valueColumns.map((name) => `${name} = source.${name}`).join(', ')}
     FROM ${sourceTable} AS source
     WHERE ${isSameKey} AND (${buildChangeConditionSql(valueColumns)})`,
  );
  // Every new row is found before the first is inserted, so the search never rescans a growing table.
  const insert = await transaction.query(
    `WITH new_rows AS MATERIALIZED (
       SELECT ${insertedColumns}
       FROM ${sourceTable} AS source
       WHERE NOT EXISTS (SELECT FROM ${targetTable} AS target WHERE ${isSameKey})
     )
     INSERT INTO ${targetTable} (${insertedColumns})
     SELECT ${insertedColumns}
     FROM new_rows
     ORDER BY ${keyColumns.join(', ')}`,
  );
  const addedCount = insert.rowCount ?? 0;
  await analyseGrownTable(transaction, targetTable, addedCount);
  return { addedCount, changedCount: update.rowCount ?? 0, removedCount: 0 };
}
