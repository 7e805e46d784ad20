import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { MINUTE_MS } from '../formatting/time';
import { useSessionScope } from '../stores/sessionScope';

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
