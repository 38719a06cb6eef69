/** Secure storage accepts only keys that match `[\w.-]+`. */
export const SECURE_STORAGE_KEYS = {
  session: 'wrenfield.session',
  pinHash: 'wrenfield.pinHash',
  encryptionKey: 'wrenfield.encryptionKey',
};

export const ASYNC_STORAGE_KEYS = {
  installation: 'wrenfield.installation',
  preferences: 'wrenfield.preferences',
  offlineCache: 'wrenfield.offlineCache',
};
