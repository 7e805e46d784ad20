// Keeps a signed-in cache current: by socket, or by polling while it is down.

import { QueryObserver } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { subscribeToForeground } from '../platform/foreground';
import type { Unsubscribe } from '../platform/types';
import { getAccount } from '../services/account';
import { selectIsLive, setServerTime } from '../stores/connection';
import type { SessionScope } from '../stores/sessionScope';
import {
  getLatestEventsOptions,
  refreshEvents,
  storeEvent,
} from './eventCache';
import { refreshQueries, subscribeToFetchResults } from './queryClient';
import { getCommandKey, getPanelResourceKey, queryKeys } from './queryKeys';
import { prefetchLowActivityPanelEvents } from './lowActivityPanels';

export const POLL_INTERVAL_MS = 5_000;

function subscribeToServerEvents(scope: SessionScope): Unsubscribe[] {
  const { queryClient, panelCache, connection } = scope;
  const { push } = scope.platform;
  return [
    push.onServerEvent('panel.changed', ({ panel, serverTime }) => {
      setServerTime(connection, serverTime);
      if (!panelCache.getPanel(panel.id)) {
        void refreshEvents(queryClient, { panelId: panel.id });
      }
      panelCache.storePanel(panel);
    }),
    push.onServerEvent('panel.removed', ({ panelId }) =>
      panelCache.removePanel(panelId)
    ),
    push.onServerEvent('panel.invalidated', ({ panelId, resource }) => {
      if (resource === 'events') {
        void refreshEvents(queryClient, { panelId });
        return;
      }
      void refreshQueries(queryClient, {
        queryKey: getPanelResourceKey(panelId, resource),
      });
      if (resource === 'members') {
        void refreshQueries(queryClient, {
          queryKey: getPanelResourceKey(panelId, 'invites'),
        });
      }
    }),
    push.onServerEvent('command.changed', command => {
      queryClient.setQueryData(getCommandKey(command.id), command);
    }),
    push.onServerEvent('event.created', event =>
      storeEvent(queryClient, event)
    ),
    push.onServerEvent('session.revoked', scope.discardSession),
    push.onServerEvent('resync', () => void refreshQueries(queryClient)),
  ];
}

/** What an offline start shows stays current whichever screen is open. */
function observeOfflineData(scope: SessionScope): Unsubscribe[] {
  const { api, queryClient, panelCache } = scope;
  return [
    new QueryObserver(queryClient, panelCache.listOptions),
    new QueryObserver(queryClient, {
      queryKey: queryKeys.account,
      queryFn: () => getAccount(api),
    }),
    new QueryObserver(queryClient, getLatestEventsOptions(api)),
  ].map(observer => observer.subscribe(() => undefined));
}

function refreshOnReconnect({
  platform: { push },
  connection,
  queryClient,
}: SessionScope): Unsubscribe[] {
  function markPanelListStale(): void {
    connection.setState({ isPanelListCurrent: false });
  }

  function refreshAfterInterruption(): void {
    markPanelListStale();
    void refreshQueries(queryClient);
  }

  connection.setState({ socketStatus: push.getConnectionStatus() });
  return [
    push.onConnectionChange(socketStatus => {
      connection.setState({ socketStatus });
      if (socketStatus === 'connected') {
        void refreshQueries(queryClient);
      } else {
        markPanelListStale();
      }
    }),
    connection.subscribe((state, previous) => {
      if (state.isOnline && !previous.isOnline) {
        refreshAfterInterruption();
      }
    }),
    subscribeToForeground(refreshAfterInterruption),
  ];
}

function pollUnlessLive({
  connection,
  queryClient,
}: SessionScope): Unsubscribe {
  let wasLive = true;
  const timer = setInterval(() => {
    const isLive = selectIsLive(connection.getState());
    const hasRecovered = isLive && !wasLive;
    wasLive = isLive;
    if (!isLive && AppState.currentState !== 'background') {
      void queryClient.invalidateQueries({}, { cancelRefetch: false });
    } else if (hasRecovered) {
      // One success ends the polling, so other queries may still have failed.
      void queryClient.refetchQueries({
        type: 'active',
        predicate: ({ state }) => state.status === 'error',
      });
    }
  }, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

async function requestPermissionOnce({
  platform: { notifications },
  queryClient,
}: SessionScope): Promise<void> {
  if ((await notifications.getPermission()) === 'undetermined') {
    await notifications.requestPermission();
    await refreshQueries(queryClient, {
      queryKey: queryKeys.notificationPermission,
    });
  }
}

export function startSync(scope: SessionScope, token: string): Unsubscribe {
  // A failure shows as a disconnected socket or as a missing permission.
  function registerPush(): void {
    scope.platform.push.register(token).catch(() => undefined);
  }

  const subscriptions = [
    ...subscribeToServerEvents(scope),
    ...refreshOnReconnect(scope),
    subscribeToFetchResults(scope.queryClient, queryKeys.panels, isSuccess =>
      scope.connection.setState({ isPanelListCurrent: isSuccess })
    ),
    ...observeOfflineData(scope),
    ...prefetchLowActivityPanelEvents(scope),
    pollUnlessLive(scope),
    subscribeToForeground(registerPush),
  ];
  registerPush();
  requestPermissionOnce(scope).catch(() => undefined);
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
