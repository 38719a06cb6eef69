import type { ServerContext } from '../../context.js';
import type { ApiError } from '../../http/ApiError.js';
import type { Schemas } from '../../http/apiTypes.js';
import type { ClientSession } from '../../http/caller.js';
import { checkCurrentCredential, createMismatchError, recordClientEvent } from './credentials/attempts.js';
import { verifyCredential } from './credentials/credentialHashing.js';
import { assertCredentialValid } from './credentials/credentialRules.js';
import { isPinRecoveryRequired, MAX_FAILED_ATTEMPT_COUNT } from './credentials/credentialState.js';
import { storeNewCredential } from './credentials/storeNewCredential.js';
import { consumeTemporaryCredential } from './recovery/consumeTemporaryCredential.js';
import {
  findTemporaryCredential,
  incrementTemporaryFailedCount,
  type TemporaryCredential,
} from './recovery/resetRequestRepository.js';
import { runSessionAttempt, type SessionAttempt } from './sessions/runSessionAttempt.js';
import { deleteOtherSessions, deleteUserSessions } from './sessions/sessionRepository.js';
import { createSessionStateError } from './sessions/sessionRules.js';
import { advanceSession } from './sessions/sessionService.js';

type PinOutcome = Schemas['SessionStatus'] | ApiError;

async function setUpPin(attempt: SessionAttempt, pin: string): Promise<PinOutcome> {
  assertCredentialValid('pin', pin, 'pin');
  const refusal = await storeNewCredential(attempt, { kind: 'pin', credential: pin, field: 'pin' });
  return refusal ?? advanceSession(attempt, 'active');
}

/** When only the temporary PIN can work, its own counter decides how many attempts remain. */
async function refuseTemporaryPin(
  attempt: SessionAttempt,
  temporaryPin: TemporaryCredential,
): Promise<ApiError> {
  const { transaction, user } = attempt;
  const failedCount = await incrementTemporaryFailedCount(transaction, temporaryPin.id);
  await recordClientEvent(attempt, 'pin.rejected');
  if (failedCount >= MAX_FAILED_ATTEMPT_COUNT) await deleteUserSessions(transaction, user.id);
  return createMismatchError('pin', failedCount, 'incorrect_pin');
}

async function verifyPinEntry(attempt: SessionAttempt, pin: string): Promise<PinOutcome> {
  const { transaction, user, session, now } = attempt;
  const temporaryPin = await findTemporaryCredential(transaction, user.id, 'pin', now);
  if (temporaryPin && (await verifyCredential(temporaryPin.hash, pin))) {
    await consumeTemporaryCredential(attempt, temporaryPin);
    await deleteOtherSessions(transaction, session);
    return advanceSession(attempt, 'pin_change_required');
  }
  if (temporaryPin && isPinRecoveryRequired(user)) return refuseTemporaryPin(attempt, temporaryPin);

  const refusal = await checkCurrentCredential(attempt, 'pin', pin);
  if (refusal) {
    if (temporaryPin) await incrementTemporaryFailedCount(transaction, temporaryPin.id);
    return refusal;
  }
  await recordClientEvent(attempt, 'pin.accepted');
  return advanceSession(attempt, 'active');
}

export function submitPin(
  context: ServerContext,
  session: ClientSession,
  pin: string,
): Promise<Schemas['SessionStatus']> {
  return runSessionAttempt(context, session, (attempt) => {
    const { state } = attempt.session;
    if (state === 'pin_setup_required') return setUpPin(attempt, pin);
    // The app's idle timer can fire before the server's, so an active session may also be asked for its PIN.
    if (state === 'pin_required' || state === 'active') return verifyPinEntry(attempt, pin);
    throw createSessionStateError(state);
  });
}
