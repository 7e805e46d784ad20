// One panel can fill the latest events alone. Each low-activity panel therefore
// gets a page of its own, so that it still has a history offline.

import type { Unsubscribe } from '../platform/types';
import { listEvents } from '../services/events';
import type { EventPage, Panel } from '../services/types';
import { selectIsLive } from '../stores/connection';
import type { SessionScope } from '../stores/sessionScope';
import { isLowActivityPanel } from './eventCache';
import { subscribeToFetchResults } from './queryClient';
import { getPanelResourceKey, queryKeys } from './queryKeys';

export const MAX_LOW_ACTIVITY_PANEL_COUNT = 50;
export const LOW_ACTIVITY_PANEL_EVENT_COUNT = 20;

async function fetchMissingPages({
  api,
  queryClient,
}: SessionScope): Promise<void> {
  const latest = queryClient.getQueryData<EventPage>(queryKeys.latestEvents);
  const lowActivityPanels = (
    queryClient.getQueryData<Panel[]>(queryKeys.panels) ?? []
  )
    .filter(({ id }) => latest && isLowActivityPanel(latest, id))
    .slice(0, MAX_LOW_ACTIVITY_PANEL_COUNT);
  // One request at a time, so that a disarm never queues behind them.
  for (const { id: panelId } of lowActivityPanels) {
    await queryClient.fetchQuery({
      queryKey: getPanelResourceKey(panelId, 'events'),
      queryFn: () =>
        listEvents(api, { panelId, limit: LOW_ACTIVITY_PANEL_EVENT_COUNT }),
      // A page is fetched again only after an invalidation.
      staleTime: Infinity,
    });
  }
}

export function prefetchLowActivityPanelEvents(
  scope: SessionScope
): Unsubscribe[] {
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
