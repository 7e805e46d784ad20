import {
  matchQuery,
  QueryClient,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';
import { DAY_MS, MINUTE_MS } from '../formatting/time';
import type { Unsubscribe } from '../platform/types';
import { isCommandResolved } from '../services/commands';
import type { Command } from '../services/types';
import { queryKeys } from './queryKeys';

const COMMAND_RETENTION_MS = 5 * MINUTE_MS;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // `always` makes a request fail offline. By default it would be queued.
      // startSync decides when queries are refetched.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        gcTime: DAY_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });

  queryClient.setQueryDefaults(queryKeys.panels, {
    staleTime: Infinity,
    // The default compares by index. The panel cache compares by id.
    structuralSharing: false,
  });
  // Needed offline at any age, and removed together with their panel.
  queryClient.setQueryDefaults(queryKeys.panelResources, { gcTime: Infinity });
  queryClient.setQueryDefaults(queryKeys.commands, {
    staleTime: Infinity,
    gcTime: COMMAND_RETENTION_MS,
    // A socket event can precede an HTTP response that holds an earlier status.
    structuralSharing: (cached, incoming) =>
      cached && isCommandResolved(cached as Command) ? cached : incoming,
  });
  return queryClient;
}

/**
 * Refetches the matching queries that are in use, and marks the others stale.
 * Cancels first: a response already under way may predate the change.
 */
export async function refreshQueries(
  queryClient: QueryClient,
  filters?: QueryFilters
): Promise<void> {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** Calls `listener` when a fetch ends, but not after setQueryData. */
export function subscribeToFetchResults(
  queryClient: QueryClient,
  queryKey: QueryKey,
  listener: (isSuccess: boolean) => void
): Unsubscribe {
  return queryClient.getQueryCache().subscribe(event => {
    if (event.type !== 'updated' || !matchQuery({ queryKey }, event.query)) {
      return;
    }
    const { action } = event;
    if (action.type === 'error') {
      listener(false);
    } else if (action.type === 'success' && !action.manual) {
      listener(true);
    }
  });
}
