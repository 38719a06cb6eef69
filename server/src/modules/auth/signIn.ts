import type { ServerContext } from '../../context.js';
import type { Transaction } from '../../database/runInTransaction.js';
import { ApiError } from '../../http/ApiError.js';
import type { Schemas } from '../../http/apiTypes.js';
import { recordAuditEvent } from '../audit/recordAuditEvent.js';
import {
  acceptCredential,
  createLockoutError,
  createMismatchError,
  recordClientEvent,
  recordFailedAttempt,
  runAttemptTransaction,
  type Attempt,
} from './credentials/attempts.js';
import { verifyCredential } from './credentials/credentialHashing.js';
import {
  isLockedOut,
  isPinRecoveryRequired,
  isPinSetupRequired,
  MAX_FAILED_ATTEMPT_COUNT,
} from './credentials/credentialState.js';
import { incrementUnknownUserFailedCount } from './credentials/unknownUserRepository.js';
import { lockUserRowByExternalId } from './credentials/userRepository.js';
import { consumeTemporaryCredential } from './recovery/consumeTemporaryCredential.js';
import { findTemporaryCredential } from './recovery/resetRequestRepository.js';
import { deleteUserSessions } from './sessions/sessionRepository.js';
import { openSession } from './sessions/sessionService.js';
import { startReplyDelay } from './startReplyDelay.js';

type SignInOutcome = Schemas['NewSession'] | ApiError;

async function recordRefusal(attempt: Attempt, refusal: ApiError): Promise<ApiError> {
  await recordClientEvent(attempt, 'sign_in.refused', { reason: refusal.code, ...refusal.details });
  return refusal;
}

async function continueAfterPassword(attempt: Attempt): Promise<SignInOutcome> {
  const { transaction, user, now } = attempt;
  if (user.isSuspended) {
    return recordRefusal(attempt, new ApiError('account_suspended', 'account is suspended by staff'));
  }
  if (isPinRecoveryRequired(user) && !(await findTemporaryCredential(transaction, user.id, 'pin', now))) {
    return recordRefusal(attempt, createLockoutError('pin'));
  }
  return openSession(attempt, isPinSetupRequired(user) ? 'pin_setup_required' : 'pin_required');
}

async function signInKnownUser(attempt: Attempt, password: string): Promise<SignInOutcome> {
  const { transaction, user, now } = attempt;
  const isPasswordLockedOut = isLockedOut(user, 'password');
  if (!isPasswordLockedOut && (await acceptCredential(attempt, 'password', password))) {
    return continueAfterPassword(attempt);
  }

  const temporaryPassword = await findTemporaryCredential(transaction, user.id, 'password', now);
  // Text copied from an e-mail often includes a space or a line end.
  const isTemporaryMatch = await verifyCredential(temporaryPassword?.hash, password.trim());
  if (temporaryPassword && isTemporaryMatch) {
    await consumeTemporaryCredential(attempt, temporaryPassword);
    await deleteUserSessions(transaction, user.id);
    return openSession(attempt, 'password_change_required');
  }

  if (isPasswordLockedOut) return recordRefusal(attempt, createLockoutError('password'));
  const failedCount = await recordFailedAttempt(attempt, 'password');
  return createMismatchError('password', failedCount, 'invalid_credentials');
}

/** Gives the same reply, after the same hash comparisons, as `signInKnownUser` does for a wrong password. */
async function refuseUnknownUser(
  transaction: Transaction,
  { externalId, password }: Schemas['SignInRequest'],
  now: Date,
): Promise<ApiError> {
  const failedCount = await incrementUnknownUserFailedCount(transaction, externalId, now);
  if (failedCount <= MAX_FAILED_ATTEMPT_COUNT) await verifyCredential(null, password);
  await verifyCredential(null, password);
  await recordAuditEvent(transaction, {
    occurredAt: now,
    action: 'sign_in.refused',
    actor: { type: 'client' },
    userId: null,
    details: { reason: 'unknown_user' },
  });
  return createMismatchError('password', failedCount, 'invalid_credentials');
}

export async function signIn(
  { pool, clock }: ServerContext,
  request: Schemas['SignInRequest'],
): Promise<Schemas['NewSession']> {
  const replyDelay = startReplyDelay();
  try {
    return await runAttemptTransaction(pool, async (transaction) => {
      const user = await lockUserRowByExternalId(transaction, request.externalId);
      const now = clock.now();
      if (!user) return refuseUnknownUser(transaction, request, now);
      return signInKnownUser({ transaction, user, now }, request.password);
    });
  } catch (refusal) {
    await replyDelay;
    throw refusal;
  }
}
