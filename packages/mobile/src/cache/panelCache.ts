// The cached panel list, written by HTTP responses and socket events alike.

import {
  replaceEqualDeep,
  type QueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type { ApiClient } from '../services/client';
import { listPanels } from '../services/panels';
import type { Panel } from '../services/types';
import { selectIsStale, type ConnectionStore } from '../stores/connection';
import type { PasswordStore } from '../stores/passwords';
import { removePanelEvents } from './eventCache';
import { comparePanels } from './panelOrder';
import { queryKeys } from './queryKeys';

type PanelListChange = (panels: Panel[]) => Panel[];

export interface PanelCache {
  listOptions: Pick<UseQueryOptions<Panel[]>, 'queryKey' | 'queryFn'>;
  getPanel(panelId: string): Panel | undefined;
  /** Ignores a panel whose revision is lower than the cached one. */
  storePanel(panel: Panel): void;
  /** Also removes the panel's password, events and configuration. */
  removePanel(panelId: string): void;
}

function upsertPanel(panels: Panel[], panel: Panel): Panel[] {
  const cached = panels.find(({ id }) => id === panel.id);
  if (cached && cached.revision > panel.revision) {
    return panels;
  }
  const others = panels.filter(other => other !== cached);
  return [...others, replaceEqualDeep(cached, panel)].sort(comparePanels);
}

export function createPanelCache(
  api: ApiClient,
  queryClient: QueryClient,
  passwords: PasswordStore,
  connection: ConnectionStore
): PanelCache {
  /** For each list request in flight, the changes made since it started. */
  const changeLogs = new Set<PanelListChange[]>();

  function getPanels(): Panel[] {
    return queryClient.getQueryData<Panel[]>(queryKeys.panels) ?? [];
  }

  function getPanel(panelId: string): Panel | undefined {
    return getPanels().find(({ id }) => id === panelId);
  }

  function applyChange(change: PanelListChange): void {
    changeLogs.forEach(changes => changes.push(change));
    // One panel's change does not make the rest of a stale list current.
    const updatedAt = selectIsStale(connection.getState())
      ? queryClient.getQueryState(queryKeys.panels)?.dataUpdatedAt
      : undefined;
    queryClient.setQueryData<Panel[]>(
      queryKeys.panels,
      panels => panels && change(panels),
      { updatedAt }
    );
  }

  function removePanelData(isRemoved: (panelId: string) => boolean): void {
    queryClient.removeQueries({
      queryKey: queryKeys.panelResources,
      predicate: ({ queryKey }) => isRemoved(queryKey[1] as string),
    });
    removePanelEvents(queryClient, isRemoved);
    // After a keystore failure, the next list response removes them.
    passwords.removePasswords(isRemoved).catch(() => undefined);
  }

  async function fetchPanels(): Promise<Panel[]> {
    const changes: PanelListChange[] = [];
    changeLogs.add(changes);
    const fetched = await listPanels(api).finally(() =>
      changeLogs.delete(changes)
    );
    const panels = changes
      .reduce((list, change) => change(list), fetched)
      .map(panel => replaceEqualDeep(getPanel(panel.id), panel))
      .sort(comparePanels);

    // The user may have lost access to a panel while the socket was down.
    const panelIds = new Set(panels.map(({ id }) => id));
    removePanelData(panelId => !panelIds.has(panelId));
    return panels;
  }

  return {
    listOptions: { queryKey: queryKeys.panels, queryFn: fetchPanels },
    getPanel,
    storePanel: panel => applyChange(panels => upsertPanel(panels, panel)),
    removePanel(panelId) {
      applyChange(panels => panels.filter(({ id }) => id !== panelId));
      removePanelData(id => id === panelId);
    },
  };
}
