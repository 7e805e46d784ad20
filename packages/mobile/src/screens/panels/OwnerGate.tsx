import { useIsFocused, useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactElement } from 'react';
import { EmptyState, ErrorState, ListSkeleton, Screen } from '../../components';
import { usePanel } from '../../hooks/usePanels';
import type { RootNavigation } from '../../navigation/types';
import { ERROR_MESSAGES, getErrorMessage } from '../../services/errors';
import type { Panel } from '../../services/types';

interface Props {
  panelId: string;
  children: (panel: Panel) => ReactElement;
}

/** Renders `children` for an owner. Returns to Panels when the panel is gone. */
export function OwnerGate({ panelId, children }: Props): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const isFocused = useIsFocused();
  const { data: panel, error, refetch } = usePanel(panelId);
  const isRemoved = panel === null;

  useEffect(() => {
    if (isRemoved && isFocused) {
      navigation.popToTop();
    }
  }, [isRemoved, isFocused, navigation]);

  if (panel?.role === 'owner') {
    return children(panel);
  }
  if (panel) {
    return (
      <Screen>
        <EmptyState
          icon={Lock}
          tone="neutral"
          title="Owners only"
          message={ERROR_MESSAGES.forbidden}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      {error ? (
        <ErrorState
          message={getErrorMessage(error)}
          onRetry={() => void refetch()}
        />
      ) : (
        <ListSkeleton />
      )}
    </Screen>
  );
}
