import { useStore } from 'zustand';
import { queryKeys } from '../cache/queryKeys';
import type { ConnectionStatus } from '../platform/types';
import { selectIsOffline, selectIsStale } from '../stores/connection';
import { useSessionScope } from '../stores/sessionScope';

export interface Connection {
  /** The phone has a network. */
  isOnline: boolean;
  /** There is no network, or the server does not answer. */
  isOffline: boolean;
  /** The cached panels may have missed a change. */
  isStale: boolean;
  socketStatus: ConnectionStatus;
  /** While stale: when the panels last came from the server, in epoch ms. */
  lastUpdatedAt: number | null;
}

export function useConnection(): Connection {
  const { connection, queryClient } = useSessionScope();
  const isOnline = useStore(connection, state => state.isOnline);
  const isOffline = useStore(connection, selectIsOffline);
  const isStale = useStore(connection, selectIsStale);
  const socketStatus = useStore(connection, state => state.socketStatus);
  const updatedAt = queryClient.getQueryState(queryKeys.panels)?.dataUpdatedAt;
  const lastUpdatedAt = isStale && updatedAt ? updatedAt : null;
  return { isOnline, isOffline, isStale, socketStatus, lastUpdatedAt };
}
