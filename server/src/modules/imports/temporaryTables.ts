import type { Transaction } from '../../database/runInTransaction.js';

/** Stores a query's rows until the transaction ends. Autovacuum never analyses a temporary table, so this does. */
export async function createTemporaryTable(
  transaction: Transaction,
  tableName: string,
  selectSql: string,
  values: unknown[] = [],
): Promise<void> {
  await transaction.query(`CREATE TEMPORARY TABLE ${tableName} ON COMMIT DROP AS ${selectSql}`, values);
  await transaction.query(`ANALYZE ${tableName}`);
}
