import AsyncStorage from '@react-native-async-storage/async-storage';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { KeyValueStorage } from '../../types/storage';
import { createSequentialStorage } from './createSequentialStorage';
import { SECURE_STORAGE_KEYS } from './storageKeys';

async function encryptText(text: string, encryptionKey: AESEncryptionKey): Promise<string> {
  const sealedData = await aesEncryptAsync(new TextEncoder().encode(text), encryptionKey);
  return sealedData.combined('base64');
}

async function decryptText(base64: string, encryptionKey: AESEncryptionKey): Promise<string> {
  // On Android, fromCombined accepts bytes only.
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const sealedData = AESSealedData.fromCombined(bytes);
  const buffer = await aesDecryptAsync(sealedData, encryptionKey);
  // Android returns its whole output buffer, which the cipher may size larger than the plaintext.
  const byteCount = sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize;
  return new TextDecoder().decode(buffer.subarray(0, byteCount));
}

/**
 * Stores one AsyncStorage entry under AES-256-GCM, with the key in `secureStorage`.
 * Removing the entry destroys the key, so that remnants on the disk stay unreadable.
 */
export function createEncryptedStorage(secureStorage: KeyValueStorage): KeyValueStorage {
  async function getOrCreateKey(): Promise<AESEncryptionKey> {
    const encodedKey = await secureStorage.getItem(SECURE_STORAGE_KEYS.encryptionKey);
    if (encodedKey !== null) return AESEncryptionKey.import(encodedKey, 'base64');

    const encryptionKey = await AESEncryptionKey.generate();
    await secureStorage.setItem(SECURE_STORAGE_KEYS.encryptionKey, await encryptionKey.encoded('base64'));
    return encryptionKey;
  }

  return createSequentialStorage({
    async getItem(key) {
      try {
        const ciphertext = await AsyncStorage.getItem(key);
        return ciphertext === null ? null : await decryptText(ciphertext, await getOrCreateKey());
      } catch {
        // The entry is a cache, so a corrupt one or a lost key counts as empty.
        return null;
      }
    },
    async setItem(key, value) {
      await AsyncStorage.setItem(key, await encryptText(value, await getOrCreateKey()));
    },
    async removeItem(key) {
      await secureStorage.removeItem(SECURE_STORAGE_KEYS.encryptionKey);
      await AsyncStorage.removeItem(key);
    },
  });
}
