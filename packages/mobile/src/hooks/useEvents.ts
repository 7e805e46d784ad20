import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {
  getEventsOptions,
  HISTORY_PAGE_SIZE,
  RECENT_EVENT_COUNT,
} from '../cache/eventCache';
import type { EventFilter, PanelEvent } from '../services/types';
import { useSessionScope } from '../stores/sessionScope';

/** Newest first. */
export function useEvents(
  filter: EventFilter
): UseInfiniteQueryResult<PanelEvent[]> {
  const scope = useSessionScope();
  return useInfiniteQuery(getEventsOptions(scope, filter, HISTORY_PAGE_SIZE));
}

export function useRecentEvents(
  panelId: string
): UseInfiniteQueryResult<PanelEvent[]> {
  const scope = useSessionScope();
  return useInfiniteQuery(
    getEventsOptions(scope, { panelId }, RECENT_EVENT_COUNT)
  );
}
