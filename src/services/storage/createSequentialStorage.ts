import type { KeyValueStorage } from '../../types/storage';

/** Runs the calls to `storage` one at a time, so that a slow write cannot overwrite a later one. */
export function createSequentialStorage(storage: KeyValueStorage): KeyValueStorage {
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  return {
    getItem: (key) => enqueueOperation(() => storage.getItem(key)),
    setItem: (key, value) => enqueueOperation(() => storage.setItem(key, value)),
    removeItem: (key) => enqueueOperation(() => storage.removeItem(key)),
  };
}
