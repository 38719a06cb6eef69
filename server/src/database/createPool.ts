import pg from 'pg';
import type { Logger } from 'pino';

const DEFAULT_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 12_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** Reads `date` as its `YYYY-MM-DD` text. The default parser returns midnight in the process's time zone. */
function createTypeParsers(): pg.CustomTypesConfig {
  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(pg.types.builtins.DATE, (text) => text);
  return typeParsers;
}

export function createPool(databaseUrl: string, logger: Logger, poolSize = DEFAULT_POOL_SIZE): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    allowExitOnIdle: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // JIT compilation takes longer than any client query runs. The date parser depends on the ISO style.
    // The default random_page_cost assumes a spinning disk, and so scans all instruments to find a client's 40.
    options: '-c jit=off -c datestyle=ISO -c random_page_cost=1.1',
    types: createTypeParsers(),
  });

  // Without both listeners, a lost connection is an unhandled 'error' event that ends the process.
  const logConnectionError = (error: Error): void => logger.warn({ error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
