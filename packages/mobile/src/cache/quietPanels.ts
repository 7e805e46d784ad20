// A busy panel can fill the latest events alone. Each quiet panel therefore
// gets a page of its own, so that it still has a history offline.

import type { Unsubscribe } from '../platform/types';
import { listEvents } from '../services/events';
import type { EventPage, Panel } from '../services/types';
import { selectIsLive } from '../stores/connection';
import type { SessionScope } from '../stores/sessionScope';
import { isQuietPanel } from './eventCache';
import { subscribeToFetchResults } from './queryClient';
import { getPanelResourceKey, queryKeys } from './queryKeys';

export const MAX_QUIET_PANEL_COUNT = 50;
export const QUIET_PANEL_EVENT_COUNT = 20;

async function fetchMissingPages({
  api,
  queryClient,
}: SessionScope): Promise<void> {
  const latest = queryClient.getQueryData<EventPage>(queryKeys.latestEvents);
  const quietPanels = (
    queryClient.getQueryData<Panel[]>(queryKeys.panels) ?? []
  )
    .filter(({ id }) => latest && isQuietPanel(latest, id))
    .slice(0, MAX_QUIET_PANEL_COUNT);
  // One request at a time, so that a disarm never queues behind them.
  for (const { id: panelId } of quietPanels) {
    await queryClient.fetchQuery({
      queryKey: getPanelResourceKey(panelId, 'events'),
      queryFn: () =>
        listEvents(api, { panelId, limit: QUIET_PANEL_EVENT_COUNT }),
      // A page is fetched again only after an invalidation.
      staleTime: Infinity,
    });
  }
}

export function prefetchQuietPanelEvents(scope: SessionScope): Unsubscribe[] {
  function handleFetchResult(isSuccess: boolean): void {
    // Polling invalidates every page, and would fetch them all each time.
    if (isSuccess && selectIsLive(scope.connection.getState())) {
      // After a failure, the next refresh tries again.
      fetchMissingPages(scope).catch(() => undefined);
    }
  }

  return [queryKeys.panels, queryKeys.latestEvents].map(queryKey =>
    subscribeToFetchResults(scope.queryClient, queryKey, handleFetchResult)
  );
}
