import type { KeyValueStorage } from '../../src/types/storage';

/** Keeps values in the browser's local storage, unprotected. */
export const previewSecureStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};
