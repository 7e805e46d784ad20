import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { refreshQueries } from '../cache/queryClient';
import { pollStatus } from '../services/commands';
import { leavePanel } from '../services/members';
import { deletePanel, saveZones } from '../services/panels';
import type { Panel, Zone } from '../services/types';
import { useSessionScope } from '../stores/sessionScope';
import type { PullToRefresh } from './usePullToRefresh';

/** Panels that need attention come first. An unchanged panel keeps identity. */
export function usePanels(): UseQueryResult<Panel[]> {
  return useQuery(useSessionScope().panelCache.listOptions);
}

/** `data` is null when the user has no access to the panel. */
export function usePanel(panelId: string): UseQueryResult<Panel | null> {
  const select = useCallback(
    (panels: Panel[]) => panels.find(({ id }) => id === panelId) ?? null,
    [panelId]
  );
  return useQuery({ ...useSessionScope().panelCache.listOptions, select });
}

/** Pull-to-refresh: refetches, and asks one or all panels for their status. */
export function useRefreshPanels(panelId?: string): PullToRefresh {
  const { api, queryClient } = useSessionScope();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      Promise.allSettled([
        pollStatus(api, panelId),
        refreshQueries(queryClient),
      ]),
  });
  return { onRefresh: () => mutate(), isRefreshing: isPending };
}

export function useDeletePanel(
  panelId: string
): UseMutationResult<void, Error, void> {
  const { api, panelCache } = useSessionScope();
  return useMutation({
    mutationFn: () => deletePanel(api, panelId),
    onSuccess: () => panelCache.removePanel(panelId),
  });
}

export function useLeavePanel(
  panelId: string
): UseMutationResult<void, Error, void> {
  const { api, panelCache } = useSessionScope();
  return useMutation({
    mutationFn: () => leavePanel(api, panelId),
    onSuccess: () => panelCache.removePanel(panelId),
  });
}

export function useSaveZones(
  panelId: string
): UseMutationResult<Panel, Error, Zone[]> {
  const { api, panelCache } = useSessionScope();
  return useMutation({
    mutationFn: zones => saveZones(api, panelId, zones),
    onSuccess: panel => panelCache.storePanel(panel),
  });
}
