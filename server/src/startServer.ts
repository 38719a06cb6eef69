import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { systemClock } from './calendar/clock.js';
import type { ServerConfig } from './config.js';
import type { ServerContext } from './context.js';
import { createApp } from './createApp.js';
import { createLogger } from './createLogger.js';
import { createPool } from './database/createPool.js';
import { assertMigrationsApplied } from './database/migrations.js';
import { monitorConnections } from './database/monitorConnections.js';
import { JOBS } from './jobRegistry.js';
import { startWorker } from './jobs/worker.js';
import type { Mailer } from './mail/mailer.js';

/** The time allowed for receiving a request, sized for an import's upload. */
const REQUEST_TIMEOUT_MS = 600_000;
const HEADERS_TIMEOUT_MS = 20_000;
/** Longer than the 60 s idle timeout of common load balancers, so that they close a connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

interface ServerOptions {
  config: ServerConfig;
  mailer: Mailer;
  createRequestListener?: (context: ServerContext, config: ServerConfig) => RequestListener;
}

/** Stops accepting connections, and resolves when the requests in progress have been answered. */
async function closeHttpServer(server: Server): Promise<void> {
  const interval = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS);
  await once(server.close(), 'close');
  clearInterval(interval);
}

/** The listeners stay, because Ctrl-C under `npm start` sends SIGINT twice: from the terminal and from npm. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

/** Starts the API and the job worker, and stops both on SIGINT or SIGTERM. */
export async function startServer(options: ServerOptions): Promise<void> {
  const { config, mailer, createRequestListener = createApp } = options;
  await assertMigrationsApplied(config.databaseUrl);

  const logger = createLogger(config.logLevel);
  const pool = createPool(config.databaseUrl, logger, config.databasePoolSize);
  void monitorConnections(pool, config.databaseUrl, logger);
  const context: ServerContext = { pool, mailer, clock: systemClock, logger };
  const server = createServer(
    {
      requestTimeout: REQUEST_TIMEOUT_MS,
      headersTimeout: HEADERS_TIMEOUT_MS,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    },
    createRequestListener(context, config),
  );
  await once(server.listen(config.port), 'listening').catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`Cannot listen on PORT=${config.port} (${cause.code}).`, { cause });
  });
  const worker = await startWorker(context, JOBS);

  // The process exits by itself once the pool is idle. pool.end() would drop the statements still to come: the
  // outcome of the last job, and the rest of a request whose caller has disconnected.
  async function stopServer(signal: NodeJS.Signals): Promise<void> {
    logger.info({ signal }, 'server stopping');
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    await Promise.all([closeHttpServer(server), worker.stop()]);
  }
  void waitForStopSignal().then(stopServer);
  logger.info({ port: (server.address() as AddressInfo).port }, 'server listening');
}
