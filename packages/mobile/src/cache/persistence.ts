// Keeps a bounded copy of the query cache on the phone for offline starts.

import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClient,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStore, Unsubscribe } from '../platform/types';
import { queryKeys } from './queryKeys';

export const CACHE_KEY = 'queryCache';
export const MAX_STORED_QUERY_COUNT = 80;

/** Increment when the shape of cached data changes. */
const CACHE_VERSION = 1;

/** Always stored. The most recent panel resources fill the remaining slots. */
const PINNED_KEY_ROOTS: unknown[] = [
  ...queryKeys.account,
  ...queryKeys.panels,
  ...queryKeys.latestEvents,
];
const STORED_KEY_ROOTS = [...PINNED_KEY_ROOTS, ...queryKeys.panelResources];

type StoredQuery = DehydratedState['queries'][number];

function getPriority({ queryKey, state }: StoredQuery): number {
  return PINNED_KEY_ROOTS.includes(queryKey[0])
    ? Number.MAX_SAFE_INTEGER
    : state.dataUpdatedAt;
}

/** Keeps the data of a query whose refetch failed, and marks all data stale. */
function resetQueryState(query: StoredQuery): StoredQuery {
  const state: StoredQuery['state'] = {
    ...query.state,
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  };
  return { ...query, state };
}

function serializeCache(client: PersistedClient): string {
  const queries = client.clientState.queries
    .map(resetQueryState)
    .sort((first, second) => getPriority(second) - getPriority(first))
    .slice(0, MAX_STORED_QUERY_COUNT);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function createPersister(storage: KeyValueStore): Persister {
  return createAsyncStoragePersister({
    storage,
    key: CACHE_KEY,
    serialize: serializeCache,
  });
}

/** Restores the cache of `userId`, then saves each change until stopped. */
export function persistCache(
  queryClient: QueryClient,
  persister: Persister,
  userId: string
): [Unsubscribe, Promise<void>] {
  return persistQueryClient({
    queryClient,
    persister,
    buster: `${CACHE_VERSION}:${userId}`,
    // The text fallback needs the SIM number, however old the cache is.
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.data !== undefined &&
        STORED_KEY_ROOTS.includes(queryKey[0]) &&
        // An invite holds a code that grants access.
        !queryKey.includes('invites'),
    },
  });
}
