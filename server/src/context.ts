import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Clock } from './calendar/clock.js';
import type { Mailer } from './mail/mailer.js';

/** The dependencies of every route and job. Each entry point, and each test, supplies its own. */
export interface ServerContext {
  pool: Pool;
  mailer: Mailer;
  clock: Clock;
  logger: Logger;
}
