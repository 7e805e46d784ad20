import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStore } from '../platform/types';
import { rethrowAs, toAppError, type AppError } from '../services/errors';

export const SESSION_KEY = 'session';

export interface StoredSession {
  token: string;
  userId: string;
}

export interface SessionState {
  /** `unavailable`: the secure store failed, so the session is unknown. */
  status: 'loading' | 'signedIn' | 'signedOut' | 'unavailable';
  session: StoredSession | null;
  error: AppError | null;
  /** The server ended the session, not the user of this phone. */
  wasRevoked: boolean;
  /** The sign-out did not reach the server, which still lists the session. */
  isStillListed: boolean;
  restore: () => Promise<void>;
  signIn: (session: StoredSession) => Promise<void>;
  /** Rejects, and stays signed in, when the secrets cannot be erased. */
  signOut: () => Promise<void>;
  /** Signs out because the server no longer accepts `token`. */
  discardSession: (token: string) => void;
}

export type SessionStore = StoreApi<SessionState>;

/** Rejects when the keystore fails. That is not a sign-out. */
export async function readStoredSession(
  secureStore: KeyValueStore
): Promise<StoredSession | null> {
  const json = await secureStore
    .getItem(SESSION_KEY)
    .catch(rethrowAs('secureStorage'));
  return json === null ? null : (JSON.parse(json) as StoredSession);
}

export function createSessionStore(secureStore: KeyValueStore): SessionStore {
  /** Erases the token and every panel password. */
  function clearSecrets(): Promise<void> {
    return secureStore.clear().catch(rethrowAs('secureStorage'));
  }

  return createStore<SessionState>((set, get) => ({
    status: 'loading',
    session: null,
    error: null,
    wasRevoked: false,
    isStillListed: false,

    async restore() {
      try {
        const session = await readStoredSession(secureStore);
        const status = session ? 'signedIn' : 'signedOut';
        set({ status, session, error: null });
      } catch (error) {
        set({ status: 'unavailable', error: toAppError(error) });
      }
    },

    async signIn(session) {
      await clearSecrets();
      await secureStore
        .setItem(SESSION_KEY, JSON.stringify(session))
        .catch(rethrowAs('secureStorage'));
      set({
        status: 'signedIn',
        session,
        wasRevoked: false,
        isStillListed: false,
      });
    },

    async signOut() {
      await clearSecrets();
      set({ status: 'signedOut', session: null, wasRevoked: false });
    },

    discardSession(token) {
      if (get().session?.token !== token) {
        return;
      }
      set({ status: 'signedOut', session: null, wasRevoked: true });
      // After a failure, the next launch or sign-in clears them again.
      clearSecrets().catch(() => undefined);
    },
  }));
}
