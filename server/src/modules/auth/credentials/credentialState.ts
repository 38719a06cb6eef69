import type { Schemas } from '../../../http/apiTypes.js';
import type { CredentialKind } from './credentialRules.js';

export const MAX_FAILED_ATTEMPT_COUNT = 5;

interface Credential {
  /** Null before the credential is first set, and after a temporary credential has voided it. */
  hash: string | null;
  failedCount: number;
}

export interface CredentialState {
  password: Credential;
  pin: Credential;
  isPinVoided: boolean;
}

export function isLockedOut(state: CredentialState, kind: CredentialKind): boolean {
  return state[kind].failedCount >= MAX_FAILED_ATTEMPT_COUNT;
}

export function isPinSetupRequired(state: CredentialState): boolean {
  return state.pin.hash === null && !state.isPinVoided;
}

/** True when only a temporary PIN can pass PIN entry. */
export function isPinRecoveryRequired(state: CredentialState): boolean {
  return state.isPinVoided || isLockedOut(state, 'pin');
}

export function getClientStatus(state: CredentialState): Schemas['ClientStatus'] {
  if (isLockedOut(state, 'password') || isLockedOut(state, 'pin')) return 'locked';
  return state.password.hash === null || state.isPinVoided ? 'tempCredential' : 'active';
}

export function setFailedCount(
  state: CredentialState,
  kind: CredentialKind,
  failedCount: number,
): CredentialState {
  return { ...state, [kind]: { ...state[kind], failedCount } };
}

export function clearFailedCounts(state: CredentialState): CredentialState {
  return setFailedCount(setFailedCount(state, 'password', 0), 'pin', 0);
}

/** A null `hash` voids the credential. */
export function replaceHash(
  state: CredentialState,
  kind: CredentialKind,
  hash: string | null,
): CredentialState {
  const isPinVoided = kind === 'pin' ? hash === null : state.isPinVoided;
  return { ...state, [kind]: { hash, failedCount: 0 }, isPinVoided };
}
