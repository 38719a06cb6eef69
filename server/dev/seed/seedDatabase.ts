import { addYears } from 'date-fns';

import { systemClock } from '../../src/calendar/clock.js';
import type { ServerContext } from '../../src/context.js';
import { createLogger } from '../../src/createLogger.js';
import { createPool } from '../../src/database/createPool.js';
import { runInTransaction } from '../../src/database/runInTransaction.js';
import { hashToken } from '../../src/http/bearerTokens.js';
import { insertStaffToken } from '../../src/modules/staff/staffTokenRepository.js';
import { createConsoleMailbox } from '../createConsoleMailbox.js';
import { seedClients } from './seedClients.js';
import { seedDocuments } from './seedDocuments.js';
import { seedPayments } from './seedPayments.js';
import { seedPortfolios } from './seedPortfolios.js';
import { TEST_STAFF_NAME, TEST_STAFF_TOKEN } from './testLogins.js';

async function seedStaffToken({ pool, clock }: ServerContext): Promise<void> {
  await runInTransaction(pool, (transaction) =>
    insertStaffToken(transaction, {
      name: TEST_STAFF_NAME,
      roles: ['support', 'importer', 'publisher', 'approver'],
      tokenHash: hashToken(TEST_STAFF_TOKEN),
      createdAt: clock.now(),
      expiresAt: addYears(clock.now(), 1),
    }),
  );
}

/** Fills an empty, migrated database with sample data whose dates are relative to today. */
export async function seedDatabase(databaseUrl: string): Promise<void> {
  const logger = createLogger('warn');
  const pool = createPool(databaseUrl, logger);
  const context: ServerContext = { pool, logger, mailer: createConsoleMailbox(), clock: systemClock };
  try {
    await seedStaffToken(context);
    const userId = await seedClients(context);
    await seedPortfolios(context);
    await seedPayments(context, userId);
    await seedDocuments(context, userId);
  } finally {
    await pool.end();
  }
}
