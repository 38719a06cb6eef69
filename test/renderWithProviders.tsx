import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { OfflineBanner } from '../src/components/common/OfflineBanner';
import { FlashMessageHost } from '../src/components/modals/FlashMessageHost';
import { OverlayHost } from '../src/components/modals/OverlayHost';
import { AppProviders } from '../src/contexts/AppProviders';
import { HeaderBannerContext } from '../src/contexts/HeaderBannerContext';
import { useIsLocked } from '../src/hooks/useIsLocked';
import { connectionLost, connectionRestored } from '../src/store/deviceStatusSlice';
import { amountVisibilityToggled } from '../src/store/preferencesSlice';
import { idleTimeoutElapsed } from '../src/store/sessionSlice';
import type { DeviceAdapters } from '../src/types/device';
import { createTestStore } from './createTestStore';
import { createFakeAdapters } from './fakeAdapters';
import { fakeApi } from './fakeApi';

interface RenderOptions {
  isOffline?: boolean;
  areAmountsHidden?: boolean;
  adapters?: Partial<DeviceAdapters>;
  /** The first state of the navigator under test. */
  initialState?: InitialState;
}

function OverlayHosts({ children }: { children: ReactNode }) {
  return (
    <HeaderBannerContext value={<OfflineBanner />}>
      <OverlayHost isCovered={useIsLocked()}>{children}</OverlayHost>
      <FlashMessageHost />
    </HeaderBannerContext>
  );
}

/** Renders a component or navigator as the tabs would, in an active session on the fake API. */
export function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const adapters = { ...createFakeAdapters(), ...options.adapters };
  const store = createTestStore(adapters.secureStorage);

  function setOffline(isOffline: boolean) {
    fakeApi.setReachable(!isOffline);
    store.dispatch(isOffline ? connectionLost() : connectionRestored());
  }

  if (options.isOffline) setOffline(true);
  if (options.areAmountsHidden) store.dispatch(amountVisibilityToggled());

  render(element, {
    wrapper: ({ children }) => (
      <AppProviders store={store} adapters={adapters}>
        <NavigationContainer initialState={options.initialState}>
          <OverlayHosts>{children}</OverlayHosts>
        </NavigationContainer>
      </AppProviders>
    ),
  });

  return {
    store,
    adapters,
    setOffline: (isOffline: boolean) => act(async () => setOffline(isOffline)),
    lockSession: () => act(async () => void store.dispatch(idleTimeoutElapsed())),
  };
}
