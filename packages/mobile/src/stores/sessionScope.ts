// Everything that belongs to one session. Each sign-in gets a new scope, so
// a late response for one account never reaches the next account's cache.

import type { QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { createPanelCache, type PanelCache } from '../cache/panelCache';
import { createQueryClient } from '../cache/queryClient';
import type { PlatformServices } from '../platform/types';
import { createApiClient, type ApiClient } from '../services/client';
import { createConnectionStore, type ConnectionStore } from './connection';
import {
  createPasswordPromptStore,
  type PasswordPromptStore,
} from './passwordPrompt';
import { createPasswordStore, type PasswordStore } from './passwords';
import type { SessionStore, StoredSession } from './session';

export interface SessionScope {
  /** Null in the scope of the sign-in screens. */
  session: StoredSession | null;
  sessionStore: SessionStore;
  platform: PlatformServices;
  api: ApiClient;
  queryClient: QueryClient;
  panelCache: PanelCache;
  connection: ConnectionStore;
  passwords: PasswordStore;
  passwordPrompt: PasswordPromptStore;
  discardSession: () => void;
}

export function createSessionScope(
  platform: PlatformServices,
  apiUrl: string,
  sessionStore: SessionStore
): SessionScope {
  const { session } = sessionStore.getState();

  function discardSession(): void {
    if (session) {
      sessionStore.getState().discardSession(session.token);
    }
  }

  const connection = createConnectionStore(platform.push.getConnectionStatus());
  const api = createApiClient({
    apiUrl,
    token: session?.token,
    connection,
    onUnauthorized: discardSession,
  });
  const queryClient = createQueryClient();
  const passwords = createPasswordStore(
    platform.secureStore,
    () => sessionStore.getState().session?.token === session?.token
  );

  return {
    session,
    sessionStore,
    platform,
    api,
    queryClient,
    panelCache: createPanelCache(api, queryClient, passwords, connection),
    connection,
    passwords,
    passwordPrompt: createPasswordPromptStore(passwords),
    discardSession,
  };
}

export const SessionScopeContext = createContext<SessionScope | null>(null);

export function useSessionScope(): SessionScope {
  const scope = useContext(SessionScopeContext);
  if (scope === null) {
    throw new Error('useSessionScope requires a DataProvider');
  }
  return scope;
}
