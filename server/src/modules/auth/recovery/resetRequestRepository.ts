import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../../../database/queries.js';
import type { Transaction } from '../../../database/runInTransaction.js';
import type { CredentialKind } from '../credentials/credentialRules.js';
import { MAX_FAILED_ATTEMPT_COUNT } from '../credentials/credentialState.js';

export interface NewResetRequest {
  userId: string;
  kind: CredentialKind;
  isInvitation: boolean;
  requestedAt: Date;
}

export interface TemporaryCredential {
  id: string;
  kind: CredentialKind;
  hash: string;
}

export async function insertResetRequest(transaction: Transaction, request: NewResetRequest): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO credential_reset_requests (user_id, kind, is_invitation, requested_at)
     VALUES ($1, $2, $3, $4)`,
    [request.userId, request.kind, request.isInvitation, request.requestedAt],
  );
}

export async function countRecoveryRequestsAfter(
  transaction: Transaction,
  userId: string,
  cutoff: Date,
): Promise<number> {
  const { requestCount } = await queryRow<{ requestCount: number }>(
    transaction,
    `SELECT count(*)::integer AS "requestCount"
     FROM credential_reset_requests
     WHERE user_id = $1 AND requested_at > $2 AND NOT is_invitation`,
    [userId, cutoff],
  );
  return requestCount;
}

/** Returns the one temporary credential of `kind` that can be used at `now`, if any. */
export function findTemporaryCredential(
  transaction: Transaction,
  userId: string,
  kind: CredentialKind,
  now: Date,
): Promise<TemporaryCredential | undefined> {
  return queryOptionalRow<TemporaryCredential>(
    transaction,
    `SELECT id, kind, temp_hash AS hash
     FROM credential_reset_requests
     WHERE user_id = $1 AND kind = $2 AND temp_hash IS NOT NULL AND used_at IS NULL AND voided_at IS NULL
       AND expires_at > $3 AND failed_count < $4`,
    [userId, kind, now, MAX_FAILED_ATTEMPT_COUNT],
  );
}

/** Returns the two latest hashes of `kind`, which cover the last one used and any issued since. */
export async function listTemporaryHashes(
  transaction: Transaction,
  userId: string,
  kind: CredentialKind,
): Promise<string[]> {
  const rows = await queryRows<{ hash: string }>(
    transaction,
    `SELECT temp_hash AS hash
     FROM credential_reset_requests
     WHERE user_id = $1 AND kind = $2 AND temp_hash IS NOT NULL AND voided_at IS NULL
     ORDER BY expires_at DESC
     LIMIT 2`,
    [userId, kind],
  );
  return rows.map(({ hash }) => hash);
}

/** Returns the new count. */
export async function incrementTemporaryFailedCount(
  transaction: Transaction,
  requestId: string,
): Promise<number> {
  const { failedCount } = await queryRow<{ failedCount: number }>(
    transaction,
    `UPDATE credential_reset_requests
     SET failed_count = failed_count + 1
     WHERE id = $1
     RETURNING failed_count AS "failedCount"`,
    [requestId],
  );
  return failedCount;
}

export async function markResetRequestUsed(
  transaction: Transaction,
  requestId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE credential_reset_requests
     SET used_at = $2
     WHERE id = $1`,
    [requestId, now],
  );
}

/** Voids the temporary credentials of `kinds`, and the queued mail that would issue more. */
export async function voidResetRequests(
  transaction: Transaction,
  userId: string,
  kinds: CredentialKind[],
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE credential_reset_requests
     SET voided_at = $3
     WHERE user_id = $1 AND kind = ANY ($2) AND used_at IS NULL AND voided_at IS NULL`,
    [userId, kinds, now],
  );
}

/** Keeps a request whose mail is still pending, however old it is. */
export async function deleteResetRequestsBefore(database: Database, cutoff: Date): Promise<void> {
  await executeStatement(
    database,
    'DELETE FROM credential_reset_requests WHERE coalesce(used_at, voided_at, sent_at) < $1',
    [cutoff],
  );
}
