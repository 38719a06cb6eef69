import type { Pool, PoolClient } from 'pg';

export type Transaction = PoolClient;

type Operation<Result> = (transaction: Transaction) => Promise<Result>;

/**
 * Commits when `operation` resolves and rolls back when it rejects. `operation` must not use `pool`: waiting for
 * a second connection while holding one deadlocks when requests outnumber connections.
 */
export async function runInTransaction<Result>(
  pool: Pool,
  operation: Operation<Result>,
  beginSql = 'BEGIN',
): Promise<Result> {
  const transaction = await pool.connect();
  let isConnectionBroken = false;
  try {
    await transaction.query(beginSql);
    const result = await operation(transaction);
    await transaction.query('COMMIT');
    return result;
  } catch (error) {
    await transaction.query('ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    transaction.release(isConnectionBroken);
  }
}

/** Every statement of `operation` reads the same state of the database, whatever commits meanwhile. */
export function runInReadOnlyTransaction<Result>(pool: Pool, operation: Operation<Result>): Promise<Result> {
  return runInTransaction(pool, operation, 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY');
}
