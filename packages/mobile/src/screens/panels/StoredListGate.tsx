import type { UseQueryResult } from '@tanstack/react-query';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactElement } from 'react';
import {
  Button,
  EmptyState,
  ErrorState,
  ListSkeleton,
  Screen,
} from '../../components';
import { useRefreshPanels } from '../../hooks/usePanels';
import { getErrorMessage } from '../../services/errors';

interface Props<Item> {
  panelId: string;
  /** What the list holds, as in "its stored numbers". */
  contents: string;
  query: UseQueryResult<Item[] | null>;
  children: (items: Item[]) => ReactElement;
}

/** Renders `children` once the panel has reported the list that it holds. */
export function StoredListGate<Item>({
  panelId,
  contents,
  query: { data, error, refetch },
  children,
}: Props<Item>): ReactElement {
  const { refresh, isRefreshing } = useRefreshPanels(panelId);

  if (data) {
    return children(data);
  }
  if (error) {
    return (
      <Screen>
        <ErrorState
          title={`Couldn’t load the ${contents}`}
          message={getErrorMessage(error)}
          onRetry={() => void refetch()}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      {data === null ? (
        <EmptyState
          icon={RadioTower}
          title="Reading from the panel…"
          message={`The panel has not sent its ${contents} yet. This usually takes under a minute.`}
        >
          <Button
            label="Check again"
            variant="secondary"
            isLoading={isRefreshing}
            onPress={refresh}
          />
        </EmptyState>
      ) : (
        <ListSkeleton />
      )}
    </Screen>
  );
}
