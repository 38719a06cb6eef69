import { setTimeout } from 'node:timers/promises';

import pg from 'pg';
import type { Logger } from 'pino';

/** Together they are below the 15 s after which the app abandons a request. */
const PROBE_INTERVAL_MS = 2_000;
const PROBE_TIMEOUT_MS = 10_000;

function createProbePool(databaseUrl: string): pg.Pool {
  const probePool = new pg.Pool({
    connectionString: databaseUrl,
    max: 1,
    connectionTimeoutMillis: PROBE_TIMEOUT_MS,
    query_timeout: PROBE_TIMEOUT_MS,
    allowExitOnIdle: true,
  });
  // The next probe reconnects.
  return probePool.on('error', () => {});
}

async function isDatabaseSilent(probePool: pg.Pool): Promise<boolean> {
  try {
    await probePool.query('SELECT 1');
    return false;
  } catch (error) {
    // pg gives its timeouts no code. A refusal, such as "too many connections", is an answer.
    return (
      error instanceof Error && !(error instanceof pg.DatabaseError) && error.message.includes('timeout')
    );
  }
}

/**
 * Closes the connections of `pool` whenever the database stops answering, as when its host loses power. Their
 * queries then fail instead of waiting for ever. A timeout on each query cannot do this, because an import's
 * statements run for minutes. Never resolves, and does not keep the process alive.
 */
export async function monitorConnections(pool: pg.Pool, databaseUrl: string, logger: Logger): Promise<never> {
  const clients = new Set<pg.PoolClient>();
  pool.on('connect', (client) => clients.add(client));
  pool.on('remove', (client) => clients.delete(client));
  const probePool = createProbePool(databaseUrl);

  while (true) {
    await setTimeout(PROBE_INTERVAL_MS, undefined, { ref: false });
    // A connection that opens during the probe has reached a database that answers.
    const earlierClients = [...clients];
    if (await isDatabaseSilent(probePool)) {
      logger.error(
        { connectionCount: earlierClients.length },
        'database is not answering; closing its connections',
      );
      for (const client of earlierClients) client.connection.stream.destroy();
    }
  }
}
