import { differenceInSeconds } from 'date-fns';

import type { ServerContext } from '../../context.js';
import { hashToken } from '../../http/bearerTokens.js';
import { findSessionByTokenHash, updateSessionActivity } from './sessions/sessionRepository.js';
import { applyTimeouts, createSessionStateError, type Session } from './sessions/sessionRules.js';

/** A write costs several times as much as the session lookup, so most requests skip it. */
const ACTIVITY_WRITE_INTERVAL_SECONDS = 10;

export async function authenticateSession({ pool, clock }: ServerContext, token: string): Promise<Session> {
  return applyTimeouts(await findSessionByTokenHash(pool, hashToken(token)), clock.now());
}

export async function authenticateActiveSession(
  context: ServerContext,
  token: string,
  isSessionActivity: boolean,
): Promise<Session> {
  const session = await authenticateSession(context, token);
  if (session.state !== 'active') throw createSessionStateError(session.state);
  const now = context.clock.now();
  const isWriteDue = differenceInSeconds(now, session.lastActiveAt) >= ACTIVITY_WRITE_INTERVAL_SECONDS;
  if (isSessionActivity && isWriteDue) await updateSessionActivity(context.pool, session.id, now);
  return session;
}
