import { api } from '../services/api/api.generated';
import { selectIsLocked } from './selectors';
import { activityRecorded, idleTimeoutElapsed, sessionExpired } from './sessionSlice';
import { listElapsedTimeouts } from './sessionTimeouts';
import type { AppThunk } from './storeTypes';

// Each recorded activity is a write to secure storage.
const ACTIVITY_THROTTLE_MS = 1000;
const KEEP_ALIVE_THROTTLE_MS = 20_000;

export function enforceTimeouts(): AppThunk {
  return (dispatch, getState) => {
    for (const { kind } of listElapsedTimeouts(getState().session, Date.now())) {
      dispatch(kind === 'idle' ? idleTimeoutElapsed() : sessionExpired());
    }
  };
}

/**
 * Tells the server of unreported activity. Every activity is followed by a report, so the server's idle
 * timeout never precedes the app's. Timers stop in the background, so the throttle does not apply there.
 */
export function sendKeepAliveIfDue(): AppThunk {
  return (dispatch, getState) => {
    const { session, deviceStatus } = getState();
    if (session.status !== 'active' || !session.hasUnreportedActivity || deviceStatus.isOffline) return;

    if (deviceStatus.isInBackground || Date.now() - session.lastReportAt >= KEEP_ALIVE_THROTTLE_MS) {
      void dispatch(api.endpoints.keepSessionAlive.initiate(undefined, { track: false }));
    }
  };
}

/** Restarts the idle timeout, unless it has already elapsed. */
export function reportActivity(): AppThunk {
  return (dispatch, getState) => {
    dispatch(enforceTimeouts());
    const now = Date.now();
    if (selectIsLocked(getState()) || now - getState().session.lastActivityAt < ACTIVITY_THROTTLE_MS) return;

    dispatch(activityRecorded(now));
    dispatch(sendKeepAliveIfDue());
  };
}
