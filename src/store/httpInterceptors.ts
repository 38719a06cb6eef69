import { CanceledError, type AxiosError, type AxiosInstance, type InternalAxiosRequestConfig } from 'axios';

import { toApiError, type ApiError } from '../services/api/apiError';
import { enforceTimeouts } from './activityThunks';
import { signOut } from './authThunks';
import { connectionLost } from './deviceStatusSlice';
import {
  hasFinishedSignIn,
  isChangeForced,
  sessionEnded,
  sessionExpired,
  sessionStateReported,
} from './sessionSlice';
import type { AppStore, AppThunk } from './storeTypes';

const PUBLIC_PATHS = new Set(['/health', '/auth/sign-in', '/auth/recover']);

/** Applies a failure to the session and the connection. The caller of the request shows its message. */
function handleApiError({ code, fieldErrors = [], lockoutKind = 'password' }: ApiError): AppThunk {
  return (dispatch, getState) => {
    switch (code) {
      case 'offline':
        dispatch(connectionLost());
        break;
      case 'unauthenticated':
        dispatch(enforceTimeouts());
        // A session that ends before its time was revoked by a lockout, suspension or credential change.
        dispatch(hasFinishedSignIn(getState().session) ? sessionEnded('revoked') : sessionExpired());
        break;
      case 'pin_required':
      case 'pin_setup_required':
      case 'password_change_required':
      case 'pin_change_required':
        dispatch(sessionStateReported(code));
        break;
      case 'validation_failed':
        // A forced change needs no current credential, unless an attempt whose response was lost completed it.
        if (
          isChangeForced(getState().session) &&
          fieldErrors.some(({ field }) => field === 'currentCredential')
        ) {
          dispatch(signOut('credential_changed'));
        }
        break;
      case 'account_locked':
        dispatch(sessionEnded(`${lockoutKind}_lockout`));
        break;
      case 'account_suspended':
        dispatch(sessionEnded('suspension'));
        break;
    }
  };
}

/** Ties every request of `httpClient` to the store's session. */
export function addHttpInterceptors(httpClient: AxiosInstance, store: AppStore): void {
  /** Discards a late response to an earlier session, which may have been another client's. */
  function assertCurrentSession(request: InternalAxiosRequestConfig | undefined): void {
    const authorization = request?.headers.Authorization;
    if (authorization && authorization !== `Bearer ${store.getState().session.token}`) {
      throw new CanceledError(`the session ended before url=${request.url} was answered`);
    }
  }

  httpClient.interceptors.request.use((request) => {
    const { url = '' } = request;
    if (PUBLIC_PATHS.has(url)) return request;

    const { status, token } = store.getState().session;
    if (status !== 'active' && !url.startsWith('/auth/')) {
      throw new CanceledError(`url=${url} needs an active session, but status=${status}`);
    }
    if (token !== null) request.headers.Authorization = `Bearer ${token}`;
    return request;
  });

  httpClient.interceptors.response.use(
    (response) => {
      assertCurrentSession(response.config);
      return response;
    },
    (error: AxiosError) => {
      assertCurrentSession(error.config);
      store.dispatch(handleApiError(toApiError(error)));
      throw error;
    },
  );
}
