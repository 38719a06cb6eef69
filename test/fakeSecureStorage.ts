import type { KeyValueStorage } from '../src/types/storage';

const MAX_VALUE_BYTES = 2048;

function assertValidKey(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`key=${key} is not a valid secure storage key`);
}

/** In-memory secure storage with the native limits on keys and values. */
export function createFakeSecureStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    async getItem(key) {
      assertValidKey(key);
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      assertValidKey(key);
      if (Buffer.byteLength(value) > MAX_VALUE_BYTES) {
        throw new Error(`the value of key=${key} exceeds ${MAX_VALUE_BYTES} bytes`);
      }
      values.set(key, value);
    },
    async removeItem(key) {
      assertValidKey(key);
      values.delete(key);
    },
  };
}
