import { useScrollToTop } from '@react-navigation/native';
import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  QueryPlaceholder,
  useRefreshControl,
  useScreenContentStyle,
} from '../../components';
import { isSameDay } from '../../formatting/time';
import { useEventHistory } from '../../hooks/useEventHistory';
import { usePanels } from '../../hooks/usePanels';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { EventFilter, PanelEvent } from '../../services/types';
import { EmptyHistory } from './EmptyHistory';
import { EventDetailSheet } from './EventDetailSheet';
import { HistoryFooter } from './HistoryFooter';
import { HistoryNotices } from './HistoryNotices';
import { HistoryRow } from './HistoryRow';

/** Rows stay mounted within this many screen heights. */
const WINDOW_SIZE = 7;

export interface EventListProps {
  filter: EventFilter;
  hasPanelNames: boolean;
  /** Absent while the user has set no filter. */
  onClearFilters?: () => void;
}

function isOnSameDay(event: PanelEvent, neighbor?: PanelEvent): boolean {
  return neighbor !== undefined && isSameDay(event.at, neighbor.at);
}

export function EventList({
  filter,
  hasPanelNames,
  onClearFilters,
}: EventListProps): ReactElement {
  const contentStyle = useScreenContentStyle();
  const listRef = useRef<FlatList<PanelEvent>>(null);
  useScrollToTop(listRef);

  const scrollToTop = useCallback(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    []
  );
  const history = useEventHistory(filter, scrollToTop);
  const { query } = history;
  const events = query.data ?? [];
  const refreshControl = useRefreshControl(usePullToRefresh(query.refetch));
  const { data: panels } = usePanels();
  const panelsById = useMemo(
    () => new Map(panels?.map(panel => [panel.id, panel])),
    [panels]
  );
  const [openEvent, setOpenEvent] = useState<PanelEvent | null>(null);
  const openPanel = openEvent && panelsById.get(openEvent.panelId);

  function renderRow(event: PanelEvent, index: number): ReactElement {
    const panel = panelsById.get(event.panelId);
    return (
      <HistoryRow
        event={event}
        zones={panel?.zones}
        panelName={hasPanelNames ? panel?.name : undefined}
        isFirstOfDay={!isOnSameDay(event, events[index - 1])}
        isLastOfDay={!isOnSameDay(event, events[index + 1])}
        onPress={setOpenEvent}
      />
    );
  }

  return (
    <>
      <FlatList
        ref={listRef}
        data={events}
        keyExtractor={event => event.id}
        renderItem={({ item, index }) => renderRow(item, index)}
        initialNumToRender={14}
        windowSize={WINDOW_SIZE}
        onEndReached={history.loadOlderEvents}
        onEndReachedThreshold={2}
        ListHeaderComponent={
          <HistoryNotices query={query} panelId={filter.panelId} />
        }
        ListEmptyComponent={
          query.data ? (
            <EmptyHistory onClearFilters={onClearFilters} />
          ) : (
            <QueryPlaceholder
              query={query}
              errorTitle="Couldn’t load the history"
              rowCount={7}
            />
          )
        }
        ListFooterComponent={
          events.length > 0 ? <HistoryFooter history={history} /> : null
        }
        contentContainerStyle={[
          contentStyle,
          events.length > 0 && styles.filledContent,
        ]}
        refreshControl={refreshControl}
      />
      {openEvent && openPanel && (
        <EventDetailSheet
          event={openEvent}
          panel={openPanel}
          onClose={() => setOpenEvent(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The first day header has its own top margin.
  filledContent: { paddingTop: 0 },
});
