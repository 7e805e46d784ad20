import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { HeaderButton } from '../../../components';
import { useRefreshPanels } from '../../../hooks/usePanels';

/** Pull-to-refresh for users who cannot make the gesture. */
export function RefreshButton({ panelId }: { panelId: string }): ReactElement {
  const { onRefresh, isRefreshing } = useRefreshPanels(panelId);
  return (
    <HeaderButton
      label="Refresh status"
      icon={RefreshCw}
      isLoading={isRefreshing}
      onPress={onRefresh}
    />
  );
}
