// Cached History pages, one query per filter and page size.

import type {
  InfiniteData,
  QueryClient,
  QueryKey,
  UseInfiniteQueryOptions,
} from '@tanstack/react-query';
import type { ApiClient } from '../services/client';
import { listEvents } from '../services/events';
import type { EventFilter, EventPage, PanelEvent } from '../services/types';
import { refreshQueries } from './queryClient';
import { getEventsKey, queryKeys } from './queryKeys';

export const HISTORY_PAGE_SIZE = 50;
export const MAX_PAGE_COUNT = 10;

/**
 * The cursors that lead to a page, empty for the first. The API pages in one
 * direction only, so the path is what finds a dropped page again.
 */
type CursorPath = string[];

export type EventPages = InfiniteData<EventPage, CursorPath>;

type EventsOptions = UseInfiniteQueryOptions<
  EventPage,
  Error,
  PanelEvent[],
  QueryKey,
  CursorPath
>;

function matchesFilter(
  event: { panelId: string; type?: PanelEvent['type'] },
  { panelId, type }: EventFilter
): boolean {
  return (
    (!panelId || panelId === event.panelId) &&
    (!type || !event.type || type === event.type)
  );
}

/** Pages fetched at different times can overlap, so each id appears once. */
function flattenPages({ pages }: EventPages): PanelEvent[] {
  const events = pages.flatMap(page => page.items);
  return [...new Map(events.map(event => [event.id, event])).values()];
}

/** Seeds a filter from the unfiltered history, so it also works offline. */
function deriveFirstPage(
  queryClient: QueryClient,
  filter: EventFilter,
  pageSize: number
): EventPages | undefined {
  const history = queryClient.getQueryData<EventPages>(
    getEventsKey({}, HISTORY_PAGE_SIZE)
  );
  if (history?.pageParams[0]?.length !== 0) {
    return undefined;
  }
  const items = flattenPages(history)
    .filter(event => matchesFilter(event, filter))
    .slice(0, pageSize);
  return items.length > 0
    ? { pages: [{ items, nextCursor: null }], pageParams: [[]] }
    : undefined;
}

export function getEventsOptions(
  { api, queryClient }: { api: ApiClient; queryClient: QueryClient },
  filter: EventFilter,
  pageSize: number
): EventsOptions {
  return {
    queryKey: getEventsKey(filter, pageSize),
    queryFn: ({ pageParam }) =>
      listEvents(api, { ...filter, cursor: pageParam.at(-1), limit: pageSize }),
    initialPageParam: [],
    getNextPageParam: ({ nextCursor }, _pages, path) =>
      nextCursor === null ? undefined : [...path, nextCursor],
    getPreviousPageParam: (_page, _pages, path) =>
      path.length === 0 ? undefined : path.slice(0, -1),
    maxPages: MAX_PAGE_COUNT,
    initialData: () => deriveFirstPage(queryClient, filter, pageSize),
    initialDataUpdatedAt: 0,
    select: flattenPages,
  };
}

/** Refetches the lists that can hold a panel's events of `type`, or any type. */
export function refreshEvents(
  queryClient: QueryClient,
  event: { panelId: string; type?: PanelEvent['type'] }
): Promise<void> {
  return refreshQueries(queryClient, {
    queryKey: queryKeys.events,
    predicate: ({ queryKey }) =>
      matchesFilter(event, queryKey[1] as EventFilter),
  });
}

export function removePanelEvents(
  queryClient: QueryClient,
  isRemoved: (panelId: string) => boolean
): void {
  const isKept = (event: PanelEvent): boolean => !isRemoved(event.panelId);
  queryClient.setQueriesData<EventPages>(
    { queryKey: queryKeys.events },
    data => {
      if (!data || flattenPages(data).every(isKept)) {
        return undefined;
      }
      const pages = data.pages.map(page => ({
        ...page,
        items: page.items.filter(isKept),
      }));
      return { ...data, pages };
    }
  );
}
