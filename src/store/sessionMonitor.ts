import { AppState } from 'react-native';
import type { Persistor } from 'redux-persist';

import { enforceTimeouts, sendKeepAliveIfDue } from './activityThunks';
import { backgroundStateChanged } from './deviceStatusSlice';
import { listTimeouts } from './sessionTimeouts';
import type { AppStore } from './storeTypes';

const MAX_CHECK_INTERVAL_MS = 1000;

/**
 * Compares the session with the clock every second and on resume, because timers stop in the background
 * and ignore changes to the clock. Returns a function that stops it.
 */
export function startSessionMonitor(store: AppStore, persistor: Persistor): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function checkSession(): void {
    store.dispatch(enforceTimeouts());
    store.dispatch(sendKeepAliveIfDue());

    const delaysMs = listTimeouts(store.getState().session).map(({ expiresAt }) => expiresAt - Date.now());
    timer = setTimeout(checkSession, Math.min(MAX_CHECK_INTERVAL_MS, ...delaysMs));
  }

  const subscription = AppState.addEventListener('change', (appState) => {
    // The timeouts come first, so that the privacy cover lifts onto PIN entry and not onto figures.
    store.dispatch(enforceTimeouts());
    store.dispatch(backgroundStateChanged(appState === 'background'));
    store.dispatch(sendKeepAliveIfDue());
    void persistor.flush();
  });
  checkSession();

  return () => {
    subscription.remove();
    clearTimeout(timer);
  };
}
