import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { dropOlderPages } from '../cache/eventCache';
import type { EventFilter } from '../services/types';
import { useSessionScope } from '../stores/sessionScope';
import { useEvents } from './useEvents';

export const MAX_UNFOCUSED_EVENT_COUNT = 500;

const JOIN_RUNNING_FETCH = { cancelRefetch: false };

export interface EventHistory {
  query: ReturnType<typeof useEvents>;
  loadOlderEvents: () => void;
}

/**
 * Each reconnect refetches every loaded page, so a long list shrinks to its
 * first page when its screen loses focus, and then calls `onShrink`.
 */
export function useEventHistory(
  { panelId, type }: EventFilter,
  onShrink: () => void
): EventHistory {
  const { queryClient } = useSessionScope();
  const query = useEvents({ panelId, type });
  const eventCount = useRef(0);
  useLayoutEffect(() => {
    eventCount.current = query.data?.length ?? 0;
  });
  useFocusEffect(
    useCallback(
      () => () => {
        if (eventCount.current > MAX_UNFOCUSED_EVENT_COUNT) {
          dropOlderPages(queryClient, { panelId, type });
          onShrink();
        }
      },
      [queryClient, panelId, type, onShrink]
    )
  );

  async function loadOlderEvents(): Promise<void> {
    if (!query.hasNextPage) {
      return;
    }
    // Cancelling a running refetch for the next page could hide a new event.
    if (query.isRefetching) {
      await query.refetch(JOIN_RUNNING_FETCH);
    }
    await query.fetchNextPage(JOIN_RUNNING_FETCH);
  }

  return { query, loadOlderEvents: () => void loadOlderEvents() };
}
