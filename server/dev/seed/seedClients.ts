import { addYears, subHours } from 'date-fns';

import type { ServerContext } from '../../src/context.js';
import { executeStatement } from '../../src/database/queries.js';
import { runInTransaction } from '../../src/database/runInTransaction.js';
import { hashCredential } from '../../src/modules/auth/credentials/credentialHashing.js';
import { MAX_FAILED_ATTEMPT_COUNT } from '../../src/modules/auth/credentials/credentialState.js';
import { saveCredentialState, updateLastSignIn } from '../../src/modules/auth/credentials/userRepository.js';
import { createClient } from '../../src/modules/clients/clientService.js';
import {
  TEST_DATE_OF_BIRTH,
  TEST_LOGINS,
  TEST_PASSWORD,
  TEST_PIN,
  TEST_STAFF_NAME,
  type TestLogin,
} from './testLogins.js';

async function inviteClient(context: ServerContext, login: TestLogin): Promise<string> {
  const { externalId, clientNumber, fullName } = login;
  const client = await createClient(context, TEST_STAFF_NAME, {
    externalId,
    clientNumber,
    fullName,
    registeredEmail: `${externalId}@example.com`,
    dateOfBirth: TEST_DATE_OF_BIRTH,
  });
  return client.id;
}

async function seedRegisteredClient(
  context: ServerContext,
  login: TestLogin,
  failedCount = 0,
): Promise<string> {
  const userId = await inviteClient(context, login);
  await runInTransaction(context.pool, async (transaction) => {
    await executeStatement(transaction, 'DELETE FROM credential_reset_requests WHERE user_id = $1', [userId]);
    await saveCredentialState(transaction, userId, {
      password: { hash: await hashCredential(TEST_PASSWORD), failedCount },
      pin: { hash: await hashCredential(TEST_PIN), failedCount: 0 },
      isPinVoided: false,
    });
    await updateLastSignIn(transaction, userId, subHours(context.clock.now(), 50));
  });
  return userId;
}

/** Makes TEST_PASSWORD the invitation's temporary password, valid for a year instead of 24 hours. */
async function seedInvitedClient(context: ServerContext, login: TestLogin): Promise<void> {
  const userId = await inviteClient(context, login);
  const now = context.clock.now();
  await executeStatement(
    context.pool,
    `UPDATE credential_reset_requests
     SET temp_hash = $2, sent_at = $3, expires_at = $4
     WHERE user_id = $1`,
    [userId, await hashCredential(TEST_PASSWORD), now, addYears(now, 1)],
  );
}

/** Returns the ID of the established client. */
export async function seedClients(context: ServerContext): Promise<string> {
  await seedInvitedClient(context, TEST_LOGINS.firstSignIn);
  await seedRegisteredClient(context, TEST_LOGINS.locked, MAX_FAILED_ATTEMPT_COUNT);
  await seedRegisteredClient(context, TEST_LOGINS.cashOnly);
  return seedRegisteredClient(context, TEST_LOGINS.established);
}
