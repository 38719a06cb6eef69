import { differenceInSeconds } from 'date-fns';

import { ApiError } from '../../../http/ApiError.js';
import type { Schemas } from '../../../http/apiTypes.js';
import type { ClientSession } from '../../../http/caller.js';

export type SessionState = Schemas['SessionState'];

const IDLE_TIMEOUT_SECONDS = 5 * 60;
export const SESSION_LIFETIME_SECONDS = 30 * 60;

export interface Session extends ClientSession {
  lastActiveAt: Date;
  expiresAt: Date;
}

/** Returns `storedSession` with the state that it has at `now`, or throws if it has ended. */
export function applyTimeouts(storedSession: Session | undefined, now: Date): Session {
  if (!storedSession || storedSession.expiresAt <= now) {
    throw new ApiError('unauthenticated', 'session token is unknown, expired or revoked');
  }
  if (differenceInSeconds(now, storedSession.lastActiveAt) < IDLE_TIMEOUT_SECONDS) return storedSession;
  if (storedSession.state !== 'active')
    throw new ApiError('unauthenticated', 'unfinished sign-in has expired');
  return { ...storedSession, state: 'pin_required' };
}

export function createSessionStateError(state: Exclude<SessionState, 'active'>): ApiError {
  return new ApiError(state, `sessionState=${state} does not allow this operation`);
}

export function getSessionStatus(
  { state, expiresAt }: Pick<Session, 'state' | 'expiresAt'>,
  now: Date,
): Schemas['SessionStatus'] {
  return {
    sessionState: state,
    expiresInSeconds: differenceInSeconds(expiresAt, now),
    idleTimeoutSeconds: IDLE_TIMEOUT_SECONDS,
  };
}
