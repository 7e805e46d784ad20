// Panel passwords. They exist only in the secure store.

import type { KeyValueStore } from '../platform/types';
import { rethrowAs } from '../services/errors';

export const PASSWORDS_KEY = 'panelPasswords';

type PasswordsByPanelId = Record<string, string>;

/** Each method rejects with `secureStorage` when the keystore fails. */
export interface PasswordStore {
  getPassword(panelId: string): Promise<string | null>;
  savePassword(panelId: string, password: string): Promise<void>;
  removePasswords(shouldRemove: (panelId: string) => boolean): Promise<void>;
}

export function createPasswordStore(
  secureStore: KeyValueStore,
  isSessionActive: () => boolean
): PasswordStore {
  // One entry holds all passwords, because the secure store cannot list its
  // keys. Operations run in order so that no update overwrites another.
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(
    operation: (passwords: PasswordsByPanelId) => Result | Promise<Result>
  ): Promise<Result> {
    const result = lastOperation
      .then(() => secureStore.getItem(PASSWORDS_KEY))
      .then(json => operation(JSON.parse(json ?? '{}') as PasswordsByPanelId))
      .catch(rethrowAs('secureStorage'));
    lastOperation = result.catch(() => undefined);
    return result;
  }

  function updatePasswords(
    update: (passwords: PasswordsByPanelId) => PasswordsByPanelId
  ): Promise<void> {
    return enqueueOperation(async passwords => {
      const json = JSON.stringify(update(passwords));
      // A command can resolve after its session ended.
      if (isSessionActive() && json !== JSON.stringify(passwords)) {
        await secureStore.setItem(PASSWORDS_KEY, json);
      }
    });
  }

  return {
    getPassword: panelId =>
      enqueueOperation(passwords => passwords[panelId] ?? null),
    savePassword: (panelId, password) =>
      updatePasswords(passwords => ({ ...passwords, [panelId]: password })),
    removePasswords: shouldRemove =>
      updatePasswords(passwords =>
        Object.fromEntries(
          Object.entries(passwords).filter(([id]) => !shouldRemove(id))
        )
      ),
  };
}
