import { useState } from 'react';

/** Unlike a query's isRefetching, stays false during background refetches. */
export function usePullToRefresh(refetch: () => Promise<unknown>): {
  isRefreshing: boolean;
  onRefresh: () => void;
} {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    isRefreshing,
    onRefresh() {
      setIsRefreshing(true);
      void refetch().finally(() => setIsRefreshing(false));
    },
  };
}
