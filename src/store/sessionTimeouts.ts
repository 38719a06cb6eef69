import { hasFinishedSignIn, type Session } from './sessionSlice';

export interface SessionTimeout {
  /** `idle` leads to PIN entry, and the other kinds to Sign-in. */
  kind: 'idle' | 'absolute' | 'unfinished_sign_in';
  expiresAt: number;
}

/** Returns the timeouts that are running, the earliest first. */
export function listTimeouts(session: Session): SessionTimeout[] {
  const timeouts: SessionTimeout[] = [];
  const idleExpiresAt = session.lastActivityAt + session.idleTimeoutMs;

  if (session.token !== null) {
    timeouts.push({ kind: 'absolute', expiresAt: session.expiresAt });
  }
  if (session.token !== null && !hasFinishedSignIn(session)) {
    timeouts.push({ kind: 'unfinished_sign_in', expiresAt: idleExpiresAt });
  }
  if (session.status === 'active' || session.isCacheUnlocked) {
    timeouts.push({ kind: 'idle', expiresAt: idleExpiresAt });
  }
  return timeouts.sort((first, second) => first.expiresAt - second.expiresAt);
}

/** Returns the timeouts that have elapsed. A clock that went backwards counts as an idle timeout. */
export function listElapsedTimeouts(session: Session, now: number): SessionTimeout[] {
  return listTimeouts(session).filter(
    ({ kind, expiresAt }) => now >= expiresAt || (kind === 'idle' && now < session.lastActivityAt),
  );
}
