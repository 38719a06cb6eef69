import type { Session } from './sessionSlice';
import type { RootState } from './storeTypes';

export type AuthStep = 'signIn' | 'pinEntry' | 'pinSetup' | 'passwordChange' | 'pinChange';

const AUTH_STEPS: Record<Session['status'], AuthStep | null> = {
  signed_out: 'signIn',
  pin_required: 'pinEntry',
  idle: 'pinEntry',
  pin_setup_required: 'pinSetup',
  password_change_required: 'passwordChange',
  pin_change_required: 'pinChange',
  active: null,
};

export function selectIsOffline(state: RootState): boolean {
  return state.deviceStatus.isOffline;
}

export function selectIsPinCheckedOffline({ deviceStatus, offlineCache }: RootState): boolean {
  return deviceStatus.isOffline && offlineCache.hasPinHash;
}

/** Returns the step that stands between the client and the tabs, or null if the tabs are open. */
export function selectAuthStep({ session, deviceStatus, offlineCache }: RootState): AuthStep | null {
  if (deviceStatus.isOffline && session.isCacheUnlocked) return null;
  if (deviceStatus.isOffline && (session.status === 'idle' || session.status === 'signed_out')) {
    return offlineCache.hasPinHash ? 'pinEntry' : 'signIn';
  }
  return AUTH_STEPS[session.status];
}

export function selectIsLocked(state: RootState): boolean {
  return selectAuthStep(state) !== null;
}
