import type { Pool, PoolClient } from 'pg';

export type Transaction = PoolClient;

/**
 * Commits when `operation` resolves and rolls back when it rejects. `operation` must not use `pool`: waiting for
 * a second connection while holding one deadlocks when requests outnumber connections.
 */
export async function runInTransaction<Result>(
  pool: Pool,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const transaction = await pool.connect();
  let isConnectionBroken = false;
  try {
    await transaction.query('BEGIN');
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
