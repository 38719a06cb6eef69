import { expect, it } from 'vitest';

import { pool } from '../../test/testDatabase.js';
import { isTransientDatabaseError } from './databaseErrors.js';

const getQueryError = (sql) => pool.query(sql).catch((error) => error);

it.each([
  ['a write to a read-only database', 'SET TRANSACTION READ ONLY; DELETE FROM sessions'],
  ['a statement timeout', 'SET LOCAL statement_timeout = 1; SELECT pg_sleep(10)'],
  ['a terminated connection', 'SELECT pg_terminate_backend(pg_backend_pid())'],
])('treats %s as transient', async (_description, sql) => {
  expect(isTransientDatabaseError(await getQueryError(sql))).toBe(true);
});

it('does not treat an error in a statement as transient', async () => {
  expect(isTransientDatabaseError(await getQueryError('SELECT 1 / 0'))).toBe(false);
});
