// Pages through History in both directions, within the bounded event cache.

import { useCallback, useLayoutEffect } from 'react';
import { HISTORY_PAGE_SIZE, type EventPages } from '../cache/eventCache';
import { getEventsKey } from '../cache/queryKeys';
import type { EventFilter } from '../services/types';
import { useSessionScope } from '../stores/sessionScope';
import { useEvents } from './useEvents';

export interface EventHistory {
  query: ReturnType<typeof useEvents>;
  loadOlderEvents: () => void;
  loadNewerEvents: () => void;
  /** Restarts at the first page if paging has dropped it from the cache. */
  showLatestEvents: () => void;
}

export function useEventHistory({ panelId, type }: EventFilter): EventHistory {
  const { queryClient } = useSessionScope();
  const query = useEvents({ panelId, type });

  const showLatestEvents = useCallback(() => {
    const queryKey = getEventsKey({ panelId, type }, HISTORY_PAGE_SIZE);
    const cached = queryClient.getQueryData<EventPages>(queryKey);
    if (cached?.pageParams[0]?.length) {
      void queryClient.resetQueries({ queryKey, exact: true });
    }
  }, [queryClient, panelId, type]);
  useLayoutEffect(showLatestEvents, [showLatestEvents]);

  /** Waits for a running refetch: cancelling it could hide a new event. */
  async function loadPage(
    fetchPage: typeof query.fetchNextPage
  ): Promise<void> {
    if (query.isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    await fetchPage({ cancelRefetch: false });
  }

  return {
    query,
    showLatestEvents,
    loadOlderEvents() {
      if (query.hasNextPage) {
        void loadPage(query.fetchNextPage);
      }
    },
    loadNewerEvents() {
      if (query.hasPreviousPage) {
        void loadPage(query.fetchPreviousPage);
      }
    },
  };
}
