// Connects whoever needs a panel password to the app's one PIN pad.

import { createStore, type StoreApi } from 'zustand';
import { toAppError, type AppError } from '../services/errors';
import type { PasswordStore } from './passwords';

export interface PasswordRequest {
  panelId: string;
  reason: 'missing' | 'rejected' | 'update' | 'joined';
}

export interface PasswordPromptState {
  request: PasswordRequest | null;
  error: AppError | null;
  /** Resolves to the entered password, or to null when cancelled. */
  requestPassword: (request: PasswordRequest) => Promise<string | null>;
  submitPassword: (password: string) => void;
  cancelRequest: () => void;
}

export type PasswordPromptStore = StoreApi<PasswordPromptState>;

export function createPasswordPromptStore(
  passwords: PasswordStore
): PasswordPromptStore {
  let resolveRequest: ((password: string | null) => void) | undefined;

  return createStore<PasswordPromptState>((set, get) => {
    function closePrompt(password: string | null): void {
      resolveRequest?.(password);
      resolveRequest = undefined;
      set({ request: null, error: null });
    }

    async function resolveWithPassword(
      request: PasswordRequest,
      password: string
    ): Promise<void> {
      try {
        await passwords.savePassword(request.panelId, password);
      } catch (error) {
        // A failing keystore must not block a command that is waiting.
        if (request.reason === 'update' || request.reason === 'joined') {
          set({ error: toAppError(error) });
          return;
        }
      }
      if (get().request === request) {
        closePrompt(password);
      }
    }

    return {
      request: null,
      error: null,
      requestPassword(request) {
        resolveRequest?.(null);
        set({ request, error: null });
        return new Promise(resolve => {
          resolveRequest = resolve;
        });
      },
      submitPassword(password) {
        const { request } = get();
        if (request) {
          void resolveWithPassword(request, password);
        }
      },
      cancelRequest: () => closePrompt(null),
    };
  });
}
