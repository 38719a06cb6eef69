import pg from 'pg';

import { runWithConnection } from '../src/database/runWithConnection.js';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/wrenfield';

/** Returns the URL of `databaseName` on the development PostgreSQL server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

function runAdministrationQuery(sql: string, values: string[] = []): Promise<pg.QueryResult> {
  return runWithConnection(getDatabaseUrl('postgres'), (client) => client.query(sql, values));
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const { rowCount } = await runAdministrationQuery('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  return rowCount === 1;
}

export async function createDatabase(databaseName: string, templateName = 'template0'): Promise<void> {
  await runAdministrationQuery(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}
     TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdministrationQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
}
