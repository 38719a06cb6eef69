import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';

import { api, type NewSession, type SessionState } from '../services/api/api.generated';

/** Why the client is back on Sign-in. */
export type SignInNotice =
  | 'expired'
  | 'revoked'
  | 'credential_changed'
  | 'password_lockout'
  | 'pin_lockout'
  | 'offline_lockout'
  | 'suspension'
  | 'password_recovery'
  | 'pin_recovery';

/** Why PIN entry will next be shown. */
export type PinReason = 'sign_in' | 'recovery' | 'idle' | 'reconnection';

/** Times are milliseconds on the device's clock. */
export interface Session {
  /** `idle` follows an idle timeout, whereas `pin_required` is a step of an unfinished sign-in. */
  status: SessionState | 'idle' | 'signed_out';
  token: string | null;
  /** The user ID with which the forms are prefilled. */
  externalId: string;
  expiresAt: number;
  idleTimeoutMs: number;
  lastActivityAt: number;
  /** When the app last sent a keep-alive, a PIN or a credential change. */
  lastReportAt: number;
  hasUnreportedActivity: boolean;
  /** Whether the offline PIN check has opened the cache. It never opens the server's session. */
  isCacheUnlocked: boolean;
  pinReason: PinReason;
  notice: SignInNotice | null;
}

interface SessionStart extends NewSession {
  externalId: string;
  signedInAt: number;
}

const initialState: Session = {
  status: 'signed_out',
  token: null,
  externalId: '',
  expiresAt: 0,
  idleTimeoutMs: 0,
  lastActivityAt: 0,
  lastReportAt: 0,
  hasUnreportedActivity: false,
  isCacheUnlocked: false,
  pinReason: 'sign_in',
  notice: null,
};

const { changeCredential, keepSessionAlive, requestRecovery, signIn, submitPin } = api.endpoints;

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted({ externalId, pinReason }, { payload }: PayloadAction<SessionStart>) {
      const isSameClient = externalId.toLowerCase() === payload.externalId.toLowerCase();
      return {
        ...initialState,
        status: payload.sessionState,
        token: payload.token,
        externalId: payload.externalId,
        expiresAt: payload.signedInAt + secondsToMilliseconds(payload.expiresInSeconds),
        idleTimeoutMs: secondsToMilliseconds(payload.idleTimeoutSeconds),
        lastActivityAt: payload.signedInAt,
        pinReason: isSameClient && pinReason === 'recovery' ? 'recovery' : 'sign_in',
      };
    },
    /** The server refused a request because its session is in another state. */
    sessionStateReported(session, { payload }: PayloadAction<Exclude<SessionState, 'active'>>) {
      session.status = payload === 'pin_required' && hasFinishedSignIn(session) ? 'idle' : payload;
    },
    activityRecorded(session, { payload: now }: PayloadAction<number>) {
      session.lastActivityAt = now;
      session.hasUnreportedActivity = true;
    },
    idleTimeoutElapsed(session) {
      if (session.status === 'active') session.status = 'idle';
      session.isCacheUnlocked = false;
    },
    /** Ends the session and keeps the offline cache. */
    sessionExpired(session) {
      session.status = 'signed_out';
      session.token = null;
      session.notice = 'expired';
    },
    /** Ends the session and wipes the offline cache. The payload is null when the client signs out. */
    sessionEnded({ externalId, pinReason }, { payload: notice }: PayloadAction<SignInNotice | null>) {
      return notice === null ? initialState : { ...initialState, externalId, pinReason, notice };
    },
    cacheUnlocked(session, { payload: now }: PayloadAction<number>) {
      session.isCacheUnlocked = true;
      session.pinReason = 'reconnection';
      session.lastActivityAt = now;
    },
    cacheLocked(session) {
      session.isCacheUnlocked = false;
    },
  },
  extraReducers: (builder) => {
    builder
      .addMatcher(signIn.matchPending, (session) => {
        session.notice = null;
      })
      .addMatcher(isAnyOf(submitPin.matchPending, changeCredential.matchPending), (session, action) => {
        session.lastReportAt = action.meta.startedTimeStamp;
      })
      .addMatcher(isAnyOf(submitPin.matchFulfilled, changeCredential.matchFulfilled), (session, action) => {
        // A response that waited in the background past the idle timeout must not open the tabs.
        const isLate = action.meta.fulfilledTimeStamp - session.lastReportAt >= session.idleTimeoutMs;
        if (isLate) return;
        session.status = action.payload.sessionState;
        session.lastActivityAt = session.lastReportAt;
        session.pinReason = 'idle';
        session.isCacheUnlocked = false;
      })
      .addMatcher(keepSessionAlive.matchPending, (session, action) => {
        session.lastReportAt = action.meta.startedTimeStamp;
        session.hasUnreportedActivity = false;
      })
      .addMatcher(keepSessionAlive.matchRejected, (session) => {
        session.hasUnreportedActivity = true;
      })
      .addMatcher(requestRecovery.matchFulfilled, (session, action) => {
        const { externalId, kind } = action.meta.arg.originalArgs;
        session.externalId = externalId;
        session.notice = `${kind}_recovery`;
        if (kind === 'pin') session.pinReason = 'recovery';
      });
  },
});

export function hasFinishedSignIn({ status }: Session): boolean {
  return status === 'active' || status === 'idle';
}

export function isChangeForced({ status }: Session): boolean {
  return status === 'password_change_required' || status === 'pin_change_required';
}

export const {
  activityRecorded,
  cacheLocked,
  cacheUnlocked,
  idleTimeoutElapsed,
  sessionEnded,
  sessionExpired,
  sessionStarted,
  sessionStateReported,
} = sessionSlice.actions;
