import type { ServerContext } from '../../context.js';
import type { ClientSession } from '../../http/caller.js';
import { checkCurrentCredential } from './credentials/attempts.js';
import { runSessionAttempt } from './sessions/runSessionAttempt.js';
import { createSessionStateError } from './sessions/sessionRules.js';

/**
 * Throws unless `pin` is the client's PIN, and shares its attempt counter with PIN entry.
 * It commits a transaction of its own, so the caller must not be inside one.
 */
export async function confirmPin(context: ServerContext, session: ClientSession, pin: string): Promise<void> {
  await runSessionAttempt(context, session, (attempt) => {
    if (attempt.session.state !== 'active') throw createSessionStateError(attempt.session.state);
    return checkCurrentCredential(attempt, 'pin', pin);
  });
}
