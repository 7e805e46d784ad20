import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConnectionNotice, Footnote, RetryBanner } from '../../components';
import { differsFromPhoneTime } from '../../formatting/time';
import { useConnection } from '../../hooks/useConnection';
import type { EventHistory } from '../../hooks/useEventHistory';
import { usePanels } from '../../hooks/usePanels';
import { spacing } from '../../theme';

interface Props {
  query: EventHistory['query'];
  panelId: string | undefined;
}

/** What qualifies the events below: their age, a gap, or their timezone. */
export function HistoryNotices({ query, panelId }: Props): ReactElement | null {
  const { isOffline } = useConnection();
  const { data: panels = [] } = usePanels();
  if (query.data === undefined) {
    return null;
  }

  const timezones = new Set(
    panels
      .filter(({ id }) => panelId === undefined || id === panelId)
      .map(({ timezone }) => timezone)
  );
  const hasOtherTimezone =
    query.data.length > 0 &&
    [...timezones].some(timezone => differsFromPhoneTime(Date.now(), timezone));

  return (
    <View style={styles.notices}>
      <ConnectionNotice />
      {query.isRefetchError && !isOffline && (
        <RetryBanner
          title="Newer events may be missing"
          error={query.error}
          onRetry={query.refetch}
        />
      )}
      {hasOtherTimezone && (
        <Footnote>Times are in this phone’s timezone.</Footnote>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingVertical: spacing.xs },
});
