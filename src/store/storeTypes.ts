import type { Store, ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';

import type { api } from '../services/api/api.generated';
import type { ApiDependencies } from '../services/api/baseApi';
import type { KeyValueStorage } from '../types/storage';
import type { DeviceStatus } from './deviceStatusSlice';
import type { OfflineCache } from './offlineCacheSlice';
import type { Preferences } from './preferencesSlice';
import type { Session } from './sessionSlice';

export interface RootState {
  api: ReturnType<typeof api.reducer>;
  deviceStatus: DeviceStatus;
  offlineCache: OfflineCache;
  preferences: Preferences;
  session: Session;
}

/** The extra argument of thunks and listeners. */
export interface StoreDependencies extends ApiDependencies {
  secureStorage: KeyValueStorage;
  encryptedStorage: KeyValueStorage;
}

export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreDependencies, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;
