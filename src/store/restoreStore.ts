import { persistStore, type Persistor } from 'redux-persist';

import { clearPreviousInstallation } from '../services/storage/clearPreviousInstallation';
import { enforceTimeouts } from './activityThunks';
import { initializeConnection } from './connectionMonitor';
import { cacheRestored } from './offlineCacheSlice';
import type { AppStore, AppThunk } from './storeTypes';

function prepareStorage(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { secureStorage }) => clearPreviousInstallation(secureStorage);
}

/** Loads the persisted state and applies the timeouts that elapsed while the app was closed. */
export async function restoreStore(store: AppStore): Promise<Persistor> {
  // Neither failure stops the launch: a leftover session still times out, and a request detects offline.
  await Promise.allSettled([store.dispatch(prepareStorage()), store.dispatch(initializeConnection())]);

  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => {
      store.dispatch(cacheRestored());
      store.dispatch(enforceTimeouts());
      resolve(persistor);
    });
  });
}
