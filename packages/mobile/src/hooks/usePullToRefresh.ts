import { useState } from 'react';

export interface PullToRefresh {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Unlike a query's isRefetching, stays false during background refetches. */
export function usePullToRefresh(
  refetch: () => Promise<unknown>
): PullToRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    isRefreshing,
    onRefresh() {
      setIsRefreshing(true);
      void refetch().finally(() => setIsRefreshing(false));
    },
  };
}
