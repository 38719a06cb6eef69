import { addYears } from 'date-fns';

import type { ServerContext } from '../../src/context.js';
import { runInTransaction } from '../../src/database/runInTransaction.js';
import { hashToken } from '../../src/http/bearerTokens.js';
import { insertStaffToken } from '../../src/modules/staff/staffTokenRepository.js';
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
export async function seedDatabase(context: ServerContext): Promise<void> {
  await seedStaffToken(context);
  const userId = await seedClients(context);
  await seedPortfolios(context);
  await seedPayments(context, userId);
  await seedDocuments(context, userId);
}
