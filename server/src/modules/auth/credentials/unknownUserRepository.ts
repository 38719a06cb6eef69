import { executeStatement, queryRow, type Database } from '../../../database/queries.js';
import type { Transaction } from '../../../database/runInTransaction.js';
import { normalizeExternalId } from './userRepository.js';

/** Returns the new count. Its row stays locked, so parallel attempts queue as they do for a known user. */
export async function incrementUnknownUserFailedCount(
  transaction: Transaction,
  externalId: string,
  now: Date,
): Promise<number> {
  const { failedCount } = await queryRow<{ failedCount: number }>(
    transaction,
    `INSERT INTO unknown_user_attempts AS attempts (external_id_hash, failed_count, last_attempt_at)
     VALUES (sha256(convert_to($1, 'UTF8')), 1, $2)
     ON CONFLICT (external_id_hash)
       DO UPDATE SET failed_count = attempts.failed_count + 1, last_attempt_at = $2
     RETURNING failed_count AS "failedCount"`,
    [normalizeExternalId(externalId), now],
  );
  return failedCount;
}

export async function deleteUnknownUserAttemptsBefore(database: Database, cutoff: Date): Promise<void> {
  await executeStatement(database, 'DELETE FROM unknown_user_attempts WHERE last_attempt_at < $1', [cutoff]);
}
