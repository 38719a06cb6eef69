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
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}
