import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import type { AppStore } from '../store/storeTypes';
import type { DeviceAdapters } from '../types/device';
import { DeviceContext } from './DeviceContext';
import { PreferencesProvider } from './PreferencesProvider';

interface AppProvidersProps {
  store: AppStore;
  adapters: DeviceAdapters;
  children: ReactNode;
}

export function AppProviders({ store, adapters, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={store}>
          <DeviceContext value={adapters}>
            <PreferencesProvider>{children}</PreferencesProvider>
          </DeviceContext>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
