import type { ServerContext } from '../../context.js';
import { executeStatement, queryOptionalRow } from '../../database/queries.js';
import { ApiError } from '../../http/ApiError.js';
import { hashToken } from '../../http/bearerTokens.js';
import type { ClientSession } from '../../http/caller.js';

const IDLE_TIMEOUT_MS = 5 * 60_000;
const ACTIVITY_WRITE_INTERVAL_MS = 10_000;

interface StoredSession extends ClientSession {
  lastActiveAt: Date;
}

export async function authenticateSession(
  { pool, clock }: ServerContext,
  token: string,
): Promise<StoredSession> {
  const now = clock.now();
  const session = await queryOptionalRow<StoredSession>(
    pool,
    `SELECT sessions.id, user_id AS "userId", state, last_active_at AS "lastActiveAt",
       reporting_currency AS "reportingCurrency"
     FROM sessions
     JOIN users ON users.id = sessions.user_id
     WHERE token_hash = $1 AND expires_at > $2`,
    [hashToken(token), now],
  );
  if (!session) throw new ApiError('unauthenticated', 'session token is unknown or expired');
  if (now.getTime() - session.lastActiveAt.getTime() < IDLE_TIMEOUT_MS) return session;
  if (session.state !== 'active') throw new ApiError('unauthenticated', 'unfinished sign-in has expired');
  return { ...session, state: 'pin_required' };
}

export async function authenticateActiveSession(
  context: ServerContext,
  token: string,
  isSessionActivity: boolean,
): Promise<ClientSession> {
  const session = await authenticateSession(context, token);
  if (session.state !== 'active')
    throw new ApiError(session.state, `sessionState=${session.state} is not active`);
  const now = context.clock.now();
  if (isSessionActivity && now.getTime() - session.lastActiveAt.getTime() >= ACTIVITY_WRITE_INTERVAL_MS) {
    await executeStatement(context.pool, 'UPDATE sessions SET last_active_at = $2 WHERE id = $1', [
      session.id,
      now,
    ]);
  }
  return session;
}
