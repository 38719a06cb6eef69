import { expect, it } from 'vitest';

import { countRows, pool } from '../../test/testDatabase.js';
import { isTransientDatabaseError } from './databaseErrors.js';
import { runInTransaction } from './runInTransaction.js';

const INSERT_RATE_SQL = `INSERT INTO fx_rates (currency, date, per_eur) VALUES ('USD', '2027-01-07', 1.08)`;

it('commits when the operation resolves', async () => {
  await runInTransaction(pool, (transaction) => transaction.query(INSERT_RATE_SQL));

  expect(await countRows('fx_rates')).toBe(1);
});

it('rolls back when the operation rejects', async () => {
  const insertAndFail = async (transaction) => {
    await transaction.query(INSERT_RATE_SQL);
    throw new Error('operation failed');
  };

  await Promise.allSettled([runInTransaction(pool, insertAndFail)]);

  expect(await countRows('fx_rates')).toBe(0);
});

it('rejects with a transient error when the connection is terminated', async () => {
  const result = runInTransaction(pool, (transaction) =>
    transaction.query('SELECT pg_terminate_backend(pg_backend_pid())'),
  );

  await expect(result).rejects.toSatisfy(isTransientDatabaseError);
});
