import { useEffect, useState } from 'react';
import type { Persistor } from 'redux-persist';

import { startConnectionMonitor } from '../store/connectionMonitor';
import { restoreStore } from '../store/restoreStore';
import { startSessionMonitor } from '../store/sessionMonitor';
import type { AppStore } from '../store/storeTypes';

/** Restores `store`, then runs its monitors. Returns whether it has been restored. */
export function useStoreLifecycle(store: AppStore): boolean {
  const [persistor, setPersistor] = useState<Persistor | null>(null);

  useEffect(() => {
    void restoreStore(store).then(setPersistor);
  }, [store]);

  useEffect(() => {
    if (!persistor) return undefined;
    const stopSessionMonitor = startSessionMonitor(store, persistor);
    const stopConnectionMonitor = startConnectionMonitor(store);
    return () => {
      stopSessionMonitor();
      stopConnectionMonitor();
    };
  }, [store, persistor]);

  return persistor !== null;
}
