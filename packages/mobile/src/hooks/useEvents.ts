import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { getEventsOptions, HISTORY_PAGE_SIZE } from '../cache/eventCache';
import type { EventFilter, PanelEvent } from '../services/types';
import { useSessionScope } from '../stores/sessionScope';

const RECENT_EVENT_COUNT = 5;

/** Newest first. Paging far down drops the top pages until they are needed. */
export function useEvents(
  filter: EventFilter
): UseInfiniteQueryResult<PanelEvent[]> {
  const scope = useSessionScope();
  const query = useInfiniteQuery(
    getEventsOptions(scope, filter, HISTORY_PAGE_SIZE)
  );

  // A top page that is fetched again may have gained events, which leaves a
  // gap before the second page. A refetch recomputes every cursor.
  const { hasPreviousPage, refetch } = query;
  const hadPreviousPage = useRef(false);
  useEffect(() => {
    if (hadPreviousPage.current && !hasPreviousPage) {
      void refetch();
    }
    hadPreviousPage.current = hasPreviousPage;
  }, [hasPreviousPage, refetch]);

  return query;
}

export function useRecentEvents(
  panelId: string
): UseInfiniteQueryResult<PanelEvent[]> {
  const scope = useSessionScope();
  return useInfiniteQuery(
    getEventsOptions(scope, { panelId }, RECENT_EVENT_COUNT)
  );
}
