import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import { api } from '../services/api/api.generated';
import { createHttpClient } from '../services/api/httpClient';
import { createEncryptedStorage } from '../services/storage/createEncryptedStorage';
import { createSequentialStorage } from '../services/storage/createSequentialStorage';
import { ASYNC_STORAGE_KEYS, SECURE_STORAGE_KEYS } from '../services/storage/storageKeys';
import type { KeyValueStorage } from '../types/storage';
import { deviceStatusSlice } from './deviceStatusSlice';
import { addHttpInterceptors } from './httpInterceptors';
import { addOfflineCacheListeners } from './offlineCacheListeners';
import { offlineCacheSlice } from './offlineCacheSlice';
import { preferencesSlice } from './preferencesSlice';
import { addQueryListeners } from './queryListeners';
import { sessionSlice } from './sessionSlice';
import type { AppDispatch, AppStore, RootState, StoreDependencies } from './storeTypes';

// Secure storage refuses the colon of the default prefix. A timeout would overwrite slow storage.
const PERSIST_OPTIONS = { keyPrefix: '', timeout: 0 };

export function createAppStore(apiUrl: string, secureStorageAdapter: KeyValueStorage): AppStore {
  const httpClient = createHttpClient(apiUrl);
  const secureStorage = createSequentialStorage(secureStorageAdapter);
  const encryptedStorage = createEncryptedStorage(secureStorage);
  const extra: StoreDependencies = { httpClient, secureStorage, encryptedStorage };

  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({ extra });
  addQueryListeners(listeners.startListening);
  addOfflineCacheListeners(listeners.startListening);

  const reducer = combineReducers({
    api: api.reducer,
    deviceStatus: deviceStatusSlice.reducer,
    offlineCache: persistReducer(
      { ...PERSIST_OPTIONS, key: ASYNC_STORAGE_KEYS.offlineCache, storage: encryptedStorage },
      offlineCacheSlice.reducer,
    ),
    preferences: persistReducer(
      { ...PERSIST_OPTIONS, key: ASYNC_STORAGE_KEYS.preferences, storage: AsyncStorage },
      preferencesSlice.reducer,
    ),
    session: persistReducer(
      {
        ...PERSIST_OPTIONS,
        key: SECURE_STORAGE_KEYS.session,
        storage: secureStorage,
        blacklist: ['notice'],
      },
      sessionSlice.reducer,
    ),
  });

  const store = configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      // The two development checks would walk every cached response on each action.
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
    devTools: __DEV__,
  });

  addHttpInterceptors(httpClient, store);
  return store;
}
