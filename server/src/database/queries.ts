import type { Pool, PoolClient, QueryResult, QueryResultRow } from 'pg';

/** The pool, or the connection of a transaction. */
export type Database = Pool | PoolClient;

const statementNameBySql = new Map<string, string>();

/** Runs `sql` as a named statement, which each connection parses once. `sql` must not embed request values. */
function runPreparedStatement<Row extends QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[],
): Promise<QueryResult<Row>> {
  const name = statementNameBySql.get(sql) ?? `statement_${statementNameBySql.size}`;
  statementNameBySql.set(sql, name);
  return database.query<Row>({ name, text: sql, values });
}

export async function queryRows<Row extends QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const { rows } = await runPreparedStatement<Row>(database, sql, values);
  return rows;
}

export async function queryOptionalRow<Row extends QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row | undefined> {
  const [row] = await queryRows<Row>(database, sql, values);
  return row;
}

export async function queryRow<Row extends QueryResultRow>(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, sql, values);
  if (!row) throw new Error(`expected one row, received none: ${sql}`);
  return row;
}

/** Returns the number of affected rows. */
export async function executeStatement(
  database: Database,
  sql: string,
  values: unknown[] = [],
): Promise<number> {
  const { rowCount } = await runPreparedStatement(database, sql, values);
  return rowCount ?? 0;
}
