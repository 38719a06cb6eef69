import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAppStore } from '../src/store/createAppStore';
import { sessionStarted } from '../src/store/sessionSlice';
import { createFakeSecureStorage } from './fakeSecureStorage';
import { createNewSession } from './sessionFactories';
import './fakeApi';

export const TEST_API_URL = 'https://api.wrenfield.test';

/** Creates a store with an active session, on the fake API. */
export function createTestStore(secureStorage = createFakeSecureStorage()) {
  const store = createAppStore(TEST_API_URL, secureStorage);
  store.dispatch(
    sessionStarted({ ...createNewSession('active'), externalId: 'e.hartley', signedInAt: Date.now() }),
  );
  return store;
}

beforeEach(() => AsyncStorage.clear());
