import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { queryKeys } from '../cache/queryKeys';
import { MINUTE_MS } from '../formatting/time';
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

/** The returned function reads the server's clock, in epoch ms. */
export function useServerClock(): () => number {
  const { connection } = useSessionScope();
  return useCallback(
    () => Date.now() + connection.getState().clockOffsetMs,
    [connection]
  );
}

/** The server's clock in epoch ms. Renders its caller every `intervalMs`. */
export function useServerTime(intervalMs: number): number {
  const getServerTime = useServerClock();
  // Also renders when the first response corrects a wrong device clock.
  useStore(useSessionScope().connection, state =>
    Math.round(state.clockOffsetMs / MINUTE_MS)
  );
  const [, setTickCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(
      () => setTickCount(count => count + 1),
      intervalMs
    );
    return () => clearInterval(timer);
  }, [intervalMs]);
  return getServerTime();
}
