import { recordClientEvent, type Attempt } from '../credentials/attempts.js';
import { clearFailedCounts, replaceHash } from '../credentials/credentialState.js';
import { saveCredentialState } from '../credentials/userRepository.js';
import { markResetRequestUsed, type TemporaryCredential } from './resetRequestRepository.js';

/** Uses up a temporary credential, voids the user's own credential of its kind and clears any lockout. */
export async function consumeTemporaryCredential(
  attempt: Attempt,
  { id, kind }: TemporaryCredential,
): Promise<void> {
  const { transaction, user, now } = attempt;
  await markResetRequestUsed(transaction, id, now);
  await saveCredentialState(transaction, user.id, clearFailedCounts(replaceHash(user, kind, null)));
  await recordClientEvent(attempt, `temporary_${kind}.used`);
}
