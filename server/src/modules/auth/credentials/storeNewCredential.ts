import { createValidationError, type ApiError } from '../../../http/ApiError.js';
import { listTemporaryHashes, voidResetRequests } from '../recovery/resetRequestRepository.js';
import type { SessionAttempt } from '../sessions/runSessionAttempt.js';
import { deleteOtherSessions } from '../sessions/sessionRepository.js';
import { recordClientEvent } from './attempts.js';
import { hashCredential, verifyCredential } from './credentialHashing.js';
import type { CredentialKind } from './credentialRules.js';
import { replaceHash } from './credentialState.js';
import { saveCredentialState } from './userRepository.js';

interface NewCredential {
  kind: CredentialKind;
  credential: string;
  /** The request field that holds `credential`. */
  field: string;
}

/** A temporary credential stays in the client's mailbox, so it must not become the permanent one. */
async function isCredentialReused(
  { transaction, user }: SessionAttempt,
  { kind, credential }: NewCredential,
): Promise<boolean> {
  const hashes = [user[kind].hash, ...(await listTemporaryHashes(transaction, user.id, kind))];
  const matches = await Promise.all(hashes.map((hash) => verifyCredential(hash, credential)));
  return matches.includes(true);
}

/** Returns the refusal, or nothing once the credential is stored and the user's other sessions are revoked. */
export async function storeNewCredential(
  attempt: SessionAttempt,
  newCredential: NewCredential,
): Promise<ApiError | undefined> {
  const { transaction, user, session, now } = attempt;
  const { kind, credential, field } = newCredential;
  if (await isCredentialReused(attempt, newCredential)) {
    const message = `${field} must differ from the current and the temporary credential`;
    return createValidationError([{ field, code: 'unchanged', message }]);
  }
  await saveCredentialState(transaction, user.id, replaceHash(user, kind, await hashCredential(credential)));
  await voidResetRequests(transaction, user.id, [kind], now);
  await deleteOtherSessions(transaction, session);
  await recordClientEvent(
    attempt,
    session.state === 'pin_setup_required' ? 'pin.created' : `${kind}.changed`,
  );
  return undefined;
}
