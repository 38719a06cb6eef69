import type { ServerContext } from '../../../context.js';
import type { ApiError } from '../../../http/ApiError.js';
import type { ClientSession } from '../../../http/caller.js';
import { runAttemptTransaction, type Attempt } from '../credentials/attempts.js';
import { lockUserRow } from '../credentials/userRepository.js';
import { findSession } from './sessionRepository.js';
import { applyTimeouts, type Session } from './sessionRules.js';

export interface SessionAttempt extends Attempt {
  session: Session;
}

/** Runs `operation` under the user's row lock, and throws the refusal that it returns after the commit. */
export function runSessionAttempt<Result>(
  { pool, clock }: ServerContext,
  { id, userId }: ClientSession,
  operation: (attempt: SessionAttempt) => Promise<Result | ApiError>,
): Promise<Result> {
  return runAttemptTransaction(pool, async (transaction) => {
    const user = await lockUserRow(transaction, userId);
    const now = clock.now();
    // Another request may have changed or revoked the session while this one waited for the lock.
    const session = applyTimeouts(await findSession(transaction, id), now);
    return operation({ transaction, user, session, now });
  });
}
