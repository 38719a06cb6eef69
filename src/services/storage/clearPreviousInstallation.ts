import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../../types/storage';
import { ASYNC_STORAGE_KEYS, SECURE_STORAGE_KEYS } from './storageKeys';

/** Empties secure storage on the first run, because the iOS Keychain survives a reinstall. */
export async function clearPreviousInstallation(secureStorage: KeyValueStorage): Promise<void> {
  if ((await AsyncStorage.getItem(ASYNC_STORAGE_KEYS.installation)) !== null) return;

  await Promise.all(Object.values(SECURE_STORAGE_KEYS).map((key) => secureStorage.removeItem(key)));
  await AsyncStorage.setItem(ASYNC_STORAGE_KEYS.installation, 'true');
}
