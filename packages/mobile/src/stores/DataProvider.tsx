import { QueryClientProvider } from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { createPersister, persistCache } from '../cache/persistence';
import { startSync } from '../cache/sync';
import { subscribeToForeground } from '../platform/foreground';
import { usePlatform } from '../platform/PlatformContext';
import { createSessionStore, type SessionStore } from './session';
import { createSessionScope, SessionScopeContext } from './sessionScope';

interface DataProviderProps {
  apiUrl: string;
  children: ReactNode;
}

interface ScopeProviderProps extends DataProviderProps {
  sessionStore: SessionStore;
  persister: Persister;
}

function ScopeProvider({
  apiUrl,
  sessionStore,
  persister,
  children,
}: ScopeProviderProps): ReactNode {
  const platform = usePlatform();
  const [scope] = useState(() =>
    createSessionScope(platform, apiUrl, sessionStore)
  );
  const [isCacheReady, setIsCacheReady] = useState(scope.session === null);

  useEffect(
    () =>
      platform.network.onChange(isOnline =>
        scope.connection.setState({ isOnline })
      ),
    [platform, scope]
  );

  useEffect(() => {
    if (!scope.session) {
      return;
    }
    const [stopPersisting, restoration] = persistCache(
      scope.queryClient,
      persister,
      scope.session.userId
    );
    // An unreadable cache is discarded, and the app starts without one.
    void restoration.catch(() => undefined).then(() => setIsCacheReady(true));
    return stopPersisting;
  }, [scope, persister]);

  useEffect(() => {
    if (scope.session && isCacheReady) {
      return startSync(scope, scope.session.token);
    }
  }, [scope, isCacheReady]);

  return (
    <SessionScopeContext.Provider value={scope}>
      <QueryClientProvider client={scope.queryClient}>
        {isCacheReady && children}
      </QueryClientProvider>
    </SessionScopeContext.Provider>
  );
}

/**
 * Renders `children` once the session and its cache are read from the phone,
 * and remounts them at each sign-in and sign-out.
 */
export function DataProvider({
  apiUrl,
  children,
}: DataProviderProps): ReactNode {
  const { secureStore, storage, push } = usePlatform();
  const [sessionStore] = useState(() => createSessionStore(secureStore));
  const [persister] = useState(() => createPersister(storage));
  const { status, session, restore } = useStore(sessionStore);

  useEffect(() => {
    if (status === 'loading') {
      void restore();
    } else if (status === 'unavailable') {
      // The iOS Keychain becomes readable again when the phone is unlocked.
      return subscribeToForeground(() => void restore());
    } else if (status === 'signedOut') {
      void Promise.allSettled([persister.removeClient(), push.unregister()]);
    }
  }, [status, restore, persister, push]);

  return (
    status !== 'loading' && (
      <ScopeProvider
        key={session?.token}
        apiUrl={apiUrl}
        sessionStore={sessionStore}
        persister={persister}
      >
        {children}
      </ScopeProvider>
    )
  );
}
