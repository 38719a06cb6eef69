import type { Pool } from 'pg';

import { runInTransaction, type Transaction } from '../../../database/runInTransaction.js';
import { ApiError } from '../../../http/ApiError.js';
import { recordAuditEvent, type AuditAction } from '../../audit/recordAuditEvent.js';
import { deleteUserSessions } from '../sessions/sessionRepository.js';
import { verifyCredential } from './credentialHashing.js';
import type { CredentialKind } from './credentialRules.js';
import { isPinRecoveryRequired, MAX_FAILED_ATTEMPT_COUNT, setFailedCount } from './credentialState.js';
import { saveCredentialState, type User } from './userRepository.js';

/** One use of a credential. `transaction` holds the row lock of `user`. */
export interface Attempt {
  transaction: Transaction;
  user: User;
  now: Date;
}

type MismatchCode = 'invalid_credentials' | `incorrect_${CredentialKind}`;

/**
 * Throws the refusal that `operation` returns only after the commit, so that a failed attempt stays counted.
 * An error that `operation` throws rolls back as usual.
 */
export async function runAttemptTransaction<Result>(
  pool: Pool,
  operation: (transaction: Transaction) => Promise<Result | ApiError>,
): Promise<Result> {
  const outcome = await runInTransaction(pool, operation);
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}

export function recordClientEvent(
  { transaction, user, now }: Attempt,
  action: AuditAction,
  details?: Record<string, unknown>,
): Promise<void> {
  const actor = { type: 'client' } as const;
  return recordAuditEvent(transaction, { occurredAt: now, action, actor, userId: user.id, details });
}

export function createLockoutError(lockoutKind: CredentialKind): ApiError {
  return new ApiError('account_locked', `account is locked until recovery with kind=${lockoutKind}`, {
    lockoutKind,
  });
}

export function createMismatchError(kind: CredentialKind, failedCount: number, code: MismatchCode): ApiError {
  const attemptsRemaining = MAX_FAILED_ATTEMPT_COUNT - failedCount;
  if (attemptsRemaining <= 0) return createLockoutError(kind);
  return new ApiError(code, `credential does not match; attemptsRemaining=${attemptsRemaining}`, {
    attemptsRemaining,
  });
}

/** Returns the new count. The attempt that causes a lockout also revokes the user's sessions. */
export async function recordFailedAttempt(attempt: Attempt, kind: CredentialKind): Promise<number> {
  const { transaction, user } = attempt;
  const failedCount = user[kind].failedCount + 1;
  await saveCredentialState(transaction, user.id, setFailedCount(user, kind, failedCount));
  await recordClientEvent(attempt, `${kind}.rejected`);
  if (failedCount >= MAX_FAILED_ATTEMPT_COUNT) {
    await deleteUserSessions(transaction, user.id);
    await recordClientEvent(attempt, 'client.locked', { kind });
  }
  return failedCount;
}

/** Compares `credential` with the user's own, and resets the counter of its kind if they match. */
export async function acceptCredential(
  { transaction, user }: Attempt,
  kind: CredentialKind,
  credential: string,
): Promise<boolean> {
  const isMatch = await verifyCredential(user[kind].hash, credential);
  if (isMatch && user[kind].failedCount > 0) {
    await saveCredentialState(transaction, user.id, setFailedCount(user, kind, 0));
  }
  return isMatch;
}

/** Checks a password or PIN typed inside a session. Returns the refusal, or nothing if it is correct. */
export async function checkCurrentCredential(
  attempt: Attempt,
  kind: CredentialKind,
  credential: string,
): Promise<ApiError | undefined> {
  if (kind === 'pin' && isPinRecoveryRequired(attempt.user)) {
    await deleteUserSessions(attempt.transaction, attempt.user.id);
    return createLockoutError('pin');
  }
  if (await acceptCredential(attempt, kind, credential)) return undefined;
  return createMismatchError(kind, await recordFailedAttempt(attempt, kind), `incorrect_${kind}`);
}
