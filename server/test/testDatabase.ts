import { randomBytes } from 'node:crypto';

import { afterAll, beforeEach, inject } from 'vitest';

import { createDatabase, dropDatabase, getDatabaseUrl } from '../dev/databaseAdministration.js';
import { createLogger } from '../src/createLogger.js';
import { createPool } from '../src/database/createPool.js';

// Importing this module gives the test file a database of its own, which is emptied before each test.
const templateName = inject('templateDatabaseName');
const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
await createDatabase(databaseName, templateName);

export const databaseUrl = getDatabaseUrl(databaseName);
export const pool = createPool(databaseUrl, createLogger('silent'));

const { rows: tables } = await pool.query(
  `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'schema_migrations'`,
);
const deletions = tables.map(({ tablename }) => `deleted_${tablename} AS (DELETE FROM ${tablename})`);

beforeEach(async () => {
  // Foreign keys are checked at the end of a statement, so one statement can delete in any order.
  await pool.query(`
    SET LOCAL synchronous_commit = off;
    ALTER TABLE audit_events DISABLE TRIGGER USER;
    WITH ${deletions.join(', ')} SELECT;
    ALTER TABLE audit_events ENABLE TRIGGER USER;
    SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs));
  `);
});

afterAll(async () => {
  await pool.end();
  await dropDatabase(databaseName);
});

const convertToSnakeCase = (name) => name.replaceAll(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
const convertToCamelCase = (name) => name.replaceAll(/_([a-z])/g, (_match, letter) => letter.toUpperCase());

/** Inserts `values`, whose keys are camel-case column names, and returns the stored row in the same form. */
export async function insertRow(tableName, values) {
  const columnNames = Object.keys(values).map(convertToSnakeCase);
  const placeholders = columnNames.map((_name, index) => `$${index + 1}`);
  const { rows } = await pool.query(
    `INSERT INTO ${tableName} (${columnNames.join(', ')}) VALUES (${placeholders.join(', ')}) RETURNING *`,
    Object.values(values),
  );
  return Object.fromEntries(
    Object.entries(rows[0]).map(([name, value]) => [convertToCamelCase(name), value]),
  );
}

export async function countRows(tableName) {
  const { rows } = await pool.query(`SELECT count(*)::integer AS row_count FROM ${tableName}`);
  return rows[0].row_count;
}
