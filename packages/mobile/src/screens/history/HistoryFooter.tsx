import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, RetryBanner, Text } from '../../components';
import type { EventHistory } from '../../hooks/useEventHistory';

interface Props {
  history: EventHistory;
}

function PagingStatus({ history }: Props): ReactElement | null {
  const { query, loadOlderEvents } = history;
  if (query.hasNextPage && query.error && !query.isFetchingNextPage) {
    return (
      <RetryBanner
        title="Couldn’t load earlier events"
        error={query.error}
        onRetry={loadOlderEvents}
      />
    );
  }
  if (query.hasNextPage) {
    return (
      <Button
        label="Earlier events"
        variant="plain"
        isLoading={query.isFetchingNextPage}
        onPress={loadOlderEvents}
      />
    );
  }
  // A list filtered from the cache can end before the server's list does.
  return query.isSuccess && query.dataUpdatedAt > 0 ? (
    <Text variant="caption" color="secondary" isCentered>
      No earlier events
    </Text>
  ) : null;
}

export function HistoryFooter(props: Props): ReactElement {
  return (
    <View style={styles.footer}>
      <PagingStatus {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: 52, justifyContent: 'center' },
});
