import { api, type RecoveryRequest, type SignInRequest } from '../services/api/api.generated';
import { toApiError, type ApiError } from '../services/api/apiError';
import { checkPinHash } from '../services/storage/pinHash';
import { selectIsPinCheckedOffline } from './selectors';
import { cacheUnlocked, sessionEnded, sessionStarted, type SignInNotice } from './sessionSlice';
import type { AppThunk } from './storeTypes';

/** Resolves to the failure, or to null on success. */
type AuthThunk = AppThunk<Promise<ApiError | null>>;

const UNTRACKED = { track: false };

export function signIn(credentials: SignInRequest): AuthThunk {
  return async (dispatch) => {
    // Read before the request, so that the app's timeouts start no later than the server's.
    const signedInAt = Date.now();
    const result = await dispatch(api.endpoints.signIn.initiate(credentials, UNTRACKED));
    if (result.error) return toApiError(result.error);

    dispatch(sessionStarted({ ...result.data, externalId: credentials.externalId, signedInAt }));
    return null;
  };
}

/** Signs out on the device at once. If the server cannot be reached, its session expires by itself. */
export function signOut(notice: SignInNotice | null = null): AppThunk {
  return (dispatch, getState, { httpClient }) => {
    const { token } = getState().session;
    dispatch(sessionEnded(notice));
    if (token === null) return;

    const headers = { Authorization: `Bearer ${token}` };
    httpClient.post('/auth/sign-out', undefined, { headers }).catch(() => undefined);
  };
}

/** Requests a temporary credential, and ends any session so that the client returns to Sign-in. */
export function requestRecovery(request: RecoveryRequest): AuthThunk {
  return async (dispatch, getState) => {
    const { error } = await dispatch(api.endpoints.requestRecovery.initiate(request, UNTRACKED));
    if (error) return toApiError(error);

    const { token, notice } = getState().session;
    if (token !== null) dispatch(signOut(notice));
    return null;
  };
}

function unlockCache(pin: string): AuthThunk {
  return async (dispatch, _getState, { secureStorage }) => {
    const { isCorrect, attemptsRemaining } = await checkPinHash(secureStorage, pin);
    if (isCorrect) {
      dispatch(cacheUnlocked(Date.now()));
      return null;
    }
    if (attemptsRemaining === 0) dispatch(sessionEnded('offline_lockout'));
    return { code: 'incorrect_pin', attemptsRemaining };
  };
}

/** Verifies `pin` with the server or, if that cannot be reached, against the stored hash. */
export function verifyPin(pin: string): AuthThunk {
  return async (dispatch, getState) => {
    if (!selectIsPinCheckedOffline(getState())) {
      const result = await dispatch(api.endpoints.submitPin.initiate({ pin }, UNTRACKED));
      const error = result.error ? toApiError(result.error) : null;
      if (error?.code !== 'offline' || !selectIsPinCheckedOffline(getState())) return error;
    }
    return dispatch(unlockCache(pin)).catch(toApiError);
  };
}
