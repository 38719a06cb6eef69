import { api } from '../services/api/api.generated';
import { removePinHash, savePinHash } from '../services/storage/pinHash';
import { ASYNC_STORAGE_KEYS } from '../services/storage/storageKeys';
import { pinHashInvalidated, pinHashSaved } from './offlineCacheSlice';
import type { AppThunk, StartListening } from './storeTypes';

function replacePinHash(pin: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStorage }) => {
    // If the write fails, the previous PIN must not open the cache.
    dispatch(pinHashInvalidated());
    await savePinHash(secureStorage, pin);
    dispatch(pinHashSaved());
  };
}

/** Keeps the PIN hash and the encryption key in step with the client's PIN and the cache's owner. */
export function addOfflineCacheListeners(startListening: StartListening): void {
  startListening({
    matcher: api.endpoints.submitPin.matchFulfilled,
    effect: async ({ payload, meta }, { dispatch, extra }) => {
      const wasTemporaryPin = payload.sessionState === 'pin_change_required';
      if (wasTemporaryPin) {
        dispatch(pinHashInvalidated());
        await removePinHash(extra.secureStorage);
      } else {
        await dispatch(replacePinHash(meta.arg.originalArgs.pin));
      }
    },
  });

  startListening({
    matcher: api.endpoints.changeCredential.matchFulfilled,
    effect: async ({ meta }, { dispatch }) => {
      const { kind, newCredential } = meta.arg.originalArgs;
      if (kind === 'pin') await dispatch(replacePinHash(newCredential));
    },
  });

  startListening({
    predicate: (_action, { offlineCache }, { offlineCache: previousCache }) =>
      previousCache.ownerId !== null && offlineCache.ownerId !== previousCache.ownerId,
    effect: async (_action, { extra }) => {
      await Promise.all([
        removePinHash(extra.secureStorage),
        extra.encryptedStorage.removeItem(ASYNC_STORAGE_KEYS.offlineCache),
      ]);
    },
  });
}
