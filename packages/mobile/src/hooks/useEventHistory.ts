// Pages through History in both directions, within the bounded event cache.

import { HISTORY_PAGE_SIZE } from '../cache/eventCache';
import { getEventsKey } from '../cache/queryKeys';
import type { EventFilter } from '../services/types';
import { useSessionScope } from '../stores/sessionScope';
import { useEvents } from './useEvents';

type EventsQuery = ReturnType<typeof useEvents>;

export interface EventHistory {
  query: EventsQuery;
  loadOlderEvents: () => void;
  loadNewerEvents: () => void;
  /** Drops the loaded pages and restarts at the first. */
  showLatestEvents: () => void;
}

const JOIN_RUNNING_FETCH = { cancelRefetch: false };

/** Cancelling a running refetch for another page could hide a new event. */
async function waitForRefetch(query: EventsQuery): Promise<void> {
  if (query.isRefetching) {
    await query.refetch(JOIN_RUNNING_FETCH);
  }
}

export function useEventHistory(filter: EventFilter): EventHistory {
  const { queryClient } = useSessionScope();
  const query = useEvents(filter);

  async function loadOlderEvents(): Promise<void> {
    if (query.hasNextPage) {
      await waitForRefetch(query);
      await query.fetchNextPage(JOIN_RUNNING_FETCH);
    }
  }

  async function loadNewerEvents(): Promise<void> {
    if (query.hasPreviousPage) {
      await waitForRefetch(query);
      await query.fetchPreviousPage(JOIN_RUNNING_FETCH);
    }
  }

  return {
    query,
    loadOlderEvents: () => void loadOlderEvents(),
    loadNewerEvents: () => void loadNewerEvents(),
    showLatestEvents: () =>
      void queryClient.resetQueries({
        queryKey: getEventsKey(filter, HISTORY_PAGE_SIZE),
        exact: true,
      }),
  };
}
