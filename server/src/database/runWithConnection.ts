import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

/** Runs `operation` on a connection of its own, without the pool's statement timeout. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${cause.message || cause.code}). ` +
        'Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
      { cause },
    );
  });
  let isConnectionLost = false;
  // Without a listener, a lost connection is an unhandled 'error' event that ends the process.
  client.on('error', () => {
    isConnectionLost = true;
  });
  try {
    return await operation(client);
  } catch (cause) {
    if (!isConnectionLost) throw cause;
    throw new Error(`Lost the connection to PostgreSQL at ${client.host}:${client.port}.`, { cause });
  } finally {
    await client.end();
  }
}
