import { expect, it, onTestFinished } from 'vitest';

import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databaseAdministration.js';
import { databaseUrl } from '../../test/testDatabase.js';
import { applyMigrations, assertMigrationsApplied } from './migrations.js';

async function createEmptyDatabase() {
  const databaseName = `${new URL(databaseUrl).pathname.slice(1)}_empty`;
  await createDatabase(databaseName);
  onTestFinished(() => dropDatabase(databaseName));
  return getDatabaseUrl(databaseName);
}

it('applies nothing to a migrated database', async () => {
  expect(await applyMigrations(databaseUrl)).toEqual([]);
});

it('names the pending migrations of an empty database', async () => {
  const emptyDatabaseUrl = await createEmptyDatabase();

  await expect(assertMigrationsApplied(emptyDatabaseUrl)).rejects.toThrow('pending (0001_access');
});
