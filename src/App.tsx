import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';

import { ErrorBoundary } from './components/common/ErrorBoundary';
import { AppProviders } from './contexts/AppProviders';
import { useAppFonts } from './hooks/useAppFonts';
import { useStoreLifecycle } from './hooks/useStoreLifecycle';
import { RootNavigator } from './navigation/RootNavigator';
import { createAppStore } from './store/createAppStore';
import type { DeviceAdapters } from './types/device';

interface AppProps {
  apiUrl: string;
  adapters: DeviceAdapters;
}

export function App({ apiUrl, adapters }: AppProps): ReactElement | null {
  const [store] = useState(() => createAppStore(apiUrl, adapters.secureStorage));
  const isStoreRestored = useStoreLifecycle(store);
  const areFontsLoaded = useAppFonts();
  const isReady = isStoreRestored && areFontsLoaded;

  useEffect(() => {
    void adapters.screenPrivacy.enableProtection();
  }, [adapters]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <AppProviders store={store} adapters={adapters}>
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
