import { executeStatement, queryOptionalRow, type Database } from '../../../database/queries.js';
import type { Transaction } from '../../../database/runInTransaction.js';
import type { CredentialKind } from '../credentials/credentialRules.js';

export interface PendingMail {
  requestId: string;
  userId: string;
  kind: CredentialKind;
  isInvitation: boolean;
}

interface IssuedSecret {
  hash: string;
  expiresAt: Date;
  leaseExpiresAt: Date;
}

/** Returns the user's oldest pending mail, or nothing while another worker holds a lease on any of it. */
export function findNextPendingMail(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<PendingMail | undefined> {
  return queryOptionalRow<PendingMail>(
    transaction,
    `WITH pending AS (
       SELECT id, user_id, kind, is_invitation, requested_at, lease_expires_at
       FROM credential_reset_requests
       WHERE user_id = $1 AND is_mail_pending
     )
     SELECT id AS "requestId", user_id AS "userId", kind, is_invitation AS "isInvitation"
     FROM pending
     WHERE NOT EXISTS (SELECT FROM pending WHERE lease_expires_at > $2)
     ORDER BY lease_expires_at NULLS LAST, requested_at
     LIMIT 1`,
    [userId, now],
  );
}

/** Stores the secret of `mail` in place of the last one of its kind, and takes the lease. */
export async function saveIssuedSecret(
  transaction: Transaction,
  mail: PendingMail,
  secret: IssuedSecret,
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE credential_reset_requests
     SET voided_at = $4
     WHERE user_id = $2 AND kind = $3 AND id <> $1
       AND temp_hash IS NOT NULL AND used_at IS NULL AND voided_at IS NULL`,
    [mail.requestId, mail.userId, mail.kind, now],
  );
  await executeStatement(
    transaction,
    `UPDATE credential_reset_requests
     SET temp_hash = $2, expires_at = $3, lease_expires_at = $4
     WHERE id = $1`,
    [mail.requestId, secret.hash, secret.expiresAt, secret.leaseExpiresAt],
  );
}

/** Does nothing if another worker has since issued a secret other than `hash`. */
export async function markMailSent(
  transaction: Transaction,
  requestId: string,
  hash: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE credential_reset_requests
     SET sent_at = $3
     WHERE id = $1 AND temp_hash = $2`,
    [requestId, hash, now],
  );
}

/** Discards the undelivered secret `hash` and ends its lease, so that a retry can start at once. */
export async function markMailFailed(
  database: Database,
  requestId: string,
  hash: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE credential_reset_requests
     SET temp_hash = NULL, expires_at = NULL, lease_expires_at = $3
     WHERE id = $1 AND temp_hash = $2 AND is_mail_pending`,
    [requestId, hash, now],
  );
}

/** Queues one attempt of `jobName` for each user whose pending mail no worker has handled since `cutoff`. */
export async function enqueueStalledMail(database: Database, jobName: string, cutoff: Date): Promise<void> {
  await executeStatement(
    database,
    `WITH stalled_users AS (
       SELECT user_id
       FROM credential_reset_requests
       WHERE is_mail_pending
       GROUP BY user_id
       HAVING coalesce(max(lease_expires_at), min(requested_at)) <= $2
     )
     SELECT graphile_worker.add_job(
       $1::text, json_build_object('userId', user_id), max_attempts => 1, job_key => $1 || ':' || user_id
     )
     FROM stalled_users`,
    [jobName, cutoff],
  );
}
