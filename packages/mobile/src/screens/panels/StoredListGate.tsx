import type { UseQueryResult } from '@tanstack/react-query';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactElement } from 'react';
import { Button, EmptyState, QueryPlaceholder, Screen } from '../../components';
import { useRefreshPanels } from '../../hooks/usePanels';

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
  const { onRefresh, isRefreshing } = useRefreshPanels(panelId);

  if (data) {
    return children(data);
  }
  return (
    <Screen>
      {data === null && !error ? (
        <EmptyState
          icon={RadioTower}
          title="Reading from the panel…"
          message={`The panel has not sent its ${contents} yet. This usually takes under a minute.`}
        >
          <Button
            label="Check again"
            variant="secondary"
            isLoading={isRefreshing}
            onPress={onRefresh}
          />
        </EmptyState>
      ) : (
        <QueryPlaceholder
          query={{ error, refetch }}
          errorTitle={`Couldn’t load the ${contents}`}
        />
      )}
    </Screen>
  );
}
