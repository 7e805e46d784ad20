// Cached events. The phone stores the latest across all panels and the last
// few of each low-activity panel. A list keeps its pages only while on screen.

import type {
  InfiniteData,
  Query,
  QueryClient,
  QueryKey,
  UseInfiniteQueryOptions,
  UseQueryOptions,
} from '@tanstack/react-query';
import type { ApiClient } from '../services/client';
import { listEvents } from '../services/events';
import type { EventFilter, EventPage, PanelEvent } from '../services/types';
import { insertEvent } from './eventInsertion';
import { refreshQueries } from './queryClient';
import { getEventsKey, getPanelResourceKey, queryKeys } from './queryKeys';

export const HISTORY_PAGE_SIZE = 50;
export const LATEST_EVENT_COUNT = 100;
export const RECENT_EVENT_COUNT = 5;

/** Null for the first page. */
type Cursor = string | null;

type EventPages = InfiniteData<EventPage, Cursor>;

type EventsOptions = UseInfiniteQueryOptions<
  EventPage,
  Error,
  PanelEvent[],
  QueryKey,
  Cursor
>;

/** A field that is missing on either side matches. */
function matchesFilter(event: EventFilter, filter: EventFilter): boolean {
  return (['panelId', 'type'] as const).every(
    key => !event[key] || !filter[key] || event[key] === filter[key]
  );
}

/** Pages fetched at different times can overlap, so each id appears once. */
function flattenPages({ pages }: { pages: EventPage[] }): PanelEvent[] {
  const events = pages.flatMap(page => page.items);
  return [...new Map(events.map(event => [event.id, event])).values()];
}

/** True when other panels have displaced its recent events from `latest`. */
export function isLowActivityPanel(
  latest: EventPage,
  panelId: string
): boolean {
  const events = latest.items.filter(event => event.panelId === panelId);
  return latest.nextCursor !== null && events.length < RECENT_EVENT_COUNT;
}

function getStoredPages(
  queryClient: QueryClient,
  panelId: string | undefined
): EventPage[] {
  const latest = queryClient.getQueryData<EventPage>(queryKeys.latestEvents);
  const panelPage =
    latest && panelId && isLowActivityPanel(latest, panelId)
      ? queryClient.getQueryData<EventPage>(
          getPanelResourceKey(panelId, 'events')
        )
      : undefined;
  return [latest, panelPage].filter(page => page !== undefined);
}

/** Seeds a list from the stored events, so it shows at once and offline. */
function deriveFirstPage(
  queryClient: QueryClient,
  filter: EventFilter,
  pageSize: number
): EventPages | undefined {
  const pages = getStoredPages(queryClient, filter.panelId);
  const items = flattenPages({ pages })
    .filter(event => matchesFilter(event, filter))
    .slice(0, pageSize);
  // Without a match, only a complete history proves that the list is empty.
  return items.length > 0 || pages.some(page => page.nextCursor === null)
    ? { pages: [{ items, nextCursor: null }], pageParams: [null] }
    : undefined;
}

export function getLatestEventsOptions(
  api: ApiClient
): UseQueryOptions<EventPage> {
  return {
    queryKey: queryKeys.latestEvents,
    queryFn: () => listEvents(api, { limit: LATEST_EVENT_COUNT }),
  };
}

export function getEventsOptions(
  { api, queryClient }: { api: ApiClient; queryClient: QueryClient },
  filter: EventFilter,
  pageSize: number
): EventsOptions {
  return {
    queryKey: getEventsKey(filter, pageSize),
    queryFn: ({ pageParam }) =>
      listEvents(api, {
        ...filter,
        cursor: pageParam ?? undefined,
        limit: pageSize,
      }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    initialData: () => deriveFirstPage(queryClient, filter, pageSize),
    initialDataUpdatedAt: 0,
    // A list off screen would miss events. It is seeded again instead.
    gcTime: 0,
    select: flattenPages,
  };
}

function canHoldEvent({ queryKey }: Query, event: EventFilter): boolean {
  return matchesFilter(event, queryKey[1] as EventFilter);
}

/** Refetches the lists that can hold `event`, or all lists without it. */
export async function refreshEvents(
  queryClient: QueryClient,
  event: EventFilter = {},
  skippedLists: Query[] = []
): Promise<void> {
  await Promise.all([
    refreshQueries(queryClient, {
      queryKey: queryKeys.panelResources,
      predicate: ({ queryKey: [, panelId, resource] }) =>
        resource === 'events' &&
        matchesFilter(event, { panelId: panelId as string }),
    }),
    refreshQueries(queryClient, { queryKey: queryKeys.latestEvents }),
    refreshQueries(queryClient, {
      queryKey: queryKeys.events,
      predicate: list =>
        canHoldEvent(list, event) && !skippedLists.includes(list),
    }),
  ]);
}

/** A fetch in flight would overwrite an insertion; a failed one left a gap. */
function isSettledLongList({ state }: Query): boolean {
  return (
    state.status === 'success' &&
    state.fetchStatus === 'idle' &&
    (state.data as EventPages).pages.length > 1
  );
}

/** Inserts `event` into long lists, whose refetch costs a request per page. */
export function storeEvent(queryClient: QueryClient, event: PanelEvent): void {
  const longLists = queryClient.getQueryCache().findAll({
    queryKey: queryKeys.events,
    predicate: list => canHoldEvent(list, event) && isSettledLongList(list),
  });
  longLists.forEach(({ queryKey }) =>
    queryClient.setQueryData<EventPages>(
      queryKey,
      data => data && { ...data, pages: insertEvent(data.pages, event) }
    )
  );
  void refreshEvents(queryClient, event, longLists);
}

export function dropOlderPages(
  queryClient: QueryClient,
  filter: EventFilter
): void {
  queryClient.setQueryData<EventPages>(
    getEventsKey(filter, HISTORY_PAGE_SIZE),
    data => data && { pages: data.pages.slice(0, 1), pageParams: [null] }
  );
}

export function removePanelEvents(
  queryClient: QueryClient,
  isRemoved: (panelId: string) => boolean
): void {
  function hasRemovedEvents({ items }: EventPage): boolean {
    return items.some(({ panelId }) => isRemoved(panelId));
  }
  function filterPage(page: EventPage): EventPage {
    const items = page.items.filter(({ panelId }) => !isRemoved(panelId));
    return { ...page, items };
  }

  // Returning undefined leaves a query untouched.
  queryClient.setQueryData<EventPage>(queryKeys.latestEvents, page =>
    page && hasRemovedEvents(page) ? filterPage(page) : undefined
  );
  queryClient.setQueriesData<EventPages>(
    { queryKey: queryKeys.events },
    data =>
      data?.pages.some(hasRemovedEvents)
        ? { ...data, pages: data.pages.map(filterPage) }
        : undefined
  );
}
