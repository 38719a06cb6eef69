import type { ServerContext } from '../../context.js';
import { createValidationError, type ApiError } from '../../http/ApiError.js';
import type { Schemas } from '../../http/apiTypes.js';
import type { ClientSession } from '../../http/caller.js';
import { checkCurrentCredential } from './credentials/attempts.js';
import { assertCredentialValid } from './credentials/credentialRules.js';
import { isPinSetupRequired } from './credentials/credentialState.js';
import { storeNewCredential } from './credentials/storeNewCredential.js';
import { runSessionAttempt, type SessionAttempt } from './sessions/runSessionAttempt.js';
import { createSessionStateError } from './sessions/sessionRules.js';
import { advanceSession } from './sessions/sessionService.js';

/** A forced change follows a temporary credential. Any other needs the current credential. */
async function authorizeChange(
  attempt: SessionAttempt,
  { kind, currentCredential }: Schemas['CredentialChange'],
): Promise<ApiError | undefined> {
  if (attempt.session.state === `${kind}_change_required`) return undefined;
  if (currentCredential === undefined) {
    const field = 'currentCredential';
    return createValidationError([{ field, code: 'required', message: `${field} is required` }]);
  }
  return checkCurrentCredential(attempt, kind, currentCredential);
}

export function changeCredential(
  context: ServerContext,
  session: ClientSession,
  change: Schemas['CredentialChange'],
): Promise<Schemas['SessionStatus']> {
  const { kind, newCredential: credential } = change;
  const field = 'newCredential';

  return runSessionAttempt(context, session, async (attempt) => {
    const { state } = attempt.session;
    if (state !== 'active' && state !== `${kind}_change_required`) throw createSessionStateError(state);
    assertCredentialValid(kind, credential, field);

    const authorizationRefusal = await authorizeChange(attempt, change);
    if (authorizationRefusal) return authorizationRefusal;
    const reuseRefusal = await storeNewCredential(attempt, { kind, credential, field });
    if (reuseRefusal) return reuseRefusal;

    const needsPinSetup = kind === 'password' && isPinSetupRequired(attempt.user);
    return advanceSession(attempt, needsPinSetup ? 'pin_setup_required' : 'active');
  });
}
