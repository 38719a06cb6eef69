import type { NewSession, SessionState, SessionStatus } from '../src/services/api/api.generated';

export function createSessionStatus(sessionState: SessionState): SessionStatus {
  return { sessionState, expiresInSeconds: 1800, idleTimeoutSeconds: 300 };
}

export function createNewSession(
  sessionState: SessionState,
  overrides: Partial<NewSession> = {},
): NewSession {
  return { ...createSessionStatus(sessionState), token: 'token-1', userId: 'user-1', ...overrides };
}
