import type { KeyValueStore } from '../../src/platform/types';

/** Every method rejects while `isAvailable` returns false. */
export function createLocalStorageStore(
  keyPrefix: string,
  isAvailable: () => boolean = () => true
): KeyValueStore {
  function runOperation<Result>(operation: () => Result): Promise<Result> {
    return isAvailable()
      ? Promise.resolve().then(operation)
      : Promise.reject(new Error(`Store "${keyPrefix}" is unavailable`));
  }

  return {
    getItem: key => runOperation(() => localStorage.getItem(keyPrefix + key)),
    setItem: (key, value) =>
      runOperation(() => localStorage.setItem(keyPrefix + key, value)),
    removeItem: key =>
      runOperation(() => localStorage.removeItem(keyPrefix + key)),
    clear: () =>
      runOperation(() =>
        Object.keys(localStorage)
          .filter(key => key.startsWith(keyPrefix))
          .forEach(key => localStorage.removeItem(key))
      ),
  };
}
