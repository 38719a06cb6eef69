import { api } from '../services/api/api.generated';
import { selectIsOffline } from './selectors';
import { cacheLocked } from './sessionSlice';
import type { RootState, StartListening } from './storeTypes';

const { onFocus, onFocusLost, onOffline, onOnline } = api.internalActions;

/** RTK Query refetches on regaining focus, and `skipPollingIfUnfocused` pauses a poll without it. */
function selectIsFocused({ session, deviceStatus }: RootState): boolean {
  return session.status === 'active' && !deviceStatus.isInBackground;
}

/** Keeps the query cache in step with the session and the connection. */
export function addQueryListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, { session }, { session: previousSession }) =>
      previousSession.token !== null && session.token !== previousSession.token,
    effect: (_action, { dispatch }) => {
      dispatch(api.util.resetApiState());
    },
  });

  startListening({
    predicate: (_action, state, previousState) => selectIsFocused(state) !== selectIsFocused(previousState),
    effect: (_action, { dispatch, getState }) => {
      dispatch(selectIsFocused(getState()) ? onFocus() : onFocusLost());
    },
  });

  startListening({
    predicate: (_action, state, previousState) => selectIsOffline(state) !== selectIsOffline(previousState),
    effect: (_action, { dispatch, getState }) => {
      if (selectIsOffline(getState())) {
        dispatch(onOffline());
      } else {
        dispatch(cacheLocked());
        dispatch(onOnline());
      }
    },
  });

  // Every figure depends on the reporting currency, so queries in use refetch and the others are dropped.
  startListening({
    matcher: api.endpoints.updateSettings.matchFulfilled,
    effect: (_action, { dispatch, getState }) => {
      if (selectIsFocused(getState())) dispatch(onFocus());
    },
  });
}
