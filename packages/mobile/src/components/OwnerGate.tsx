import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { usePanel } from '../hooks/usePanels';
import type { RootNavigation } from '../navigation/types';
import { useScreenExit } from '../navigation/useScreenExit';
import { ERROR_MESSAGES } from '../services/errors';
import type { Panel } from '../services/types';
import { EmptyState } from './EmptyState';
import { QueryPlaceholder } from './QueryPlaceholder';
import { Screen } from './Screen';

interface Props {
  panelId: string;
  children: (panel: Panel) => ReactElement;
}

/** Renders `children` for an owner. Returns to Panels when the panel is gone. */
export function OwnerGate({ panelId, children }: Props): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { data: panel, error, refetch } = usePanel(panelId);

  useScreenExit(panel === null, () => navigation.popToTop());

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
      <QueryPlaceholder
        query={{ error, refetch }}
        errorTitle="Couldn’t load this panel"
      />
    </Screen>
  );
}
