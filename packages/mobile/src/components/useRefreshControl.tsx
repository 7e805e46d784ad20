import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import type { PullToRefresh } from '../hooks/usePullToRefresh';
import { useTheme } from '../theme';

/** The themed `refreshControl` of a scroll view. Undefined without `onRefresh`. */
export function useRefreshControl({
  isRefreshing = false,
  onRefresh,
}: Partial<PullToRefresh>): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        tintColor={colors.secondaryText}
      />
    )
  );
}
