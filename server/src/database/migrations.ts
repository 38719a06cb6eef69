import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import { Logger as WorkerLogger, runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner as runSqlMigrations } from 'node-pg-migrate';
import type { Client } from 'pg';

import { runWithConnection } from './runWithConnection.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATIONS_TABLE = 'schema_migrations';

function discardLogMessage(): void {}

/** Applies the pending SQL migrations and the job queue's own, and returns the names of the former. */
export async function applyMigrations(databaseUrl: string): Promise<string[]> {
  const migrations = await runWithConnection(databaseUrl, (dbClient) =>
    runSqlMigrations({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: MIGRATIONS_TABLE,
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: discardLogMessage,
    }),
  );
  await runWorkerMigrations({
    connectionString: databaseUrl,
    logger: new WorkerLogger(() => discardLogMessage),
  });
  return migrations.map(({ name }) => name);
}

async function listAppliedMigrations(client: Client): Promise<string[]> {
  const table = await client.query('SELECT WHERE to_regclass($1) IS NOT NULL', [MIGRATIONS_TABLE]);
  if (table.rowCount === 0) return [];
  const { rows } = await client.query<{ name: string }>(`SELECT name FROM ${MIGRATIONS_TABLE}`);
  return rows.map(({ name }) => name);
}

export async function assertMigrationsApplied(databaseUrl: string): Promise<void> {
  const appliedNames = await runWithConnection(databaseUrl, listAppliedMigrations);
  const names = (await readdir(MIGRATIONS_DIRECTORY)).map((fileName) => basename(fileName, '.sql'));
  const pendingNames = names.filter((name) => !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new Error(`Migrations are pending (${pendingNames.join(', ')}). Run "npm run migrate".`);
  }
}
