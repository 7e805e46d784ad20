import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  EVENT_SOURCES,
  EVENT_TYPES,
  formatEventTitle,
  formatEventZone,
} from '../formatting/events';
import { joinDetails } from '../formatting/text';
import { formatDay, formatTime, isSameDay } from '../formatting/time';
import type { Panel, PanelEvent } from '../services/types';
import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';
import { Text } from './Text';

interface Props {
  event: PanelEvent;
  zones?: Panel['zones'];
  panelName?: string;
  /** The current time. Adds the day to an event from another day. */
  now?: number;
  onPress?: (event: PanelEvent) => void;
}

export const EventRow = memo(function EventRow({
  event,
  zones,
  panelName,
  now,
  onPress,
}: Props): ReactElement {
  const { icon, tone } = EVENT_TYPES[event.type];
  const title = formatEventTitle(event);
  const subtitle = joinDetails([
    panelName,
    formatEventZone(event, zones) ?? EVENT_SOURCES[event.source],
  ]);
  const time =
    now !== undefined && !isSameDay(event.at, now)
      ? `${formatDay(event.at, now)}\n${formatTime(event.at)}`
      : formatTime(event.at);

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      label={`${title}, ${subtitle}, ${time}`}
      leading={<IconCircle icon={icon} tone={tone} />}
      trailing={
        <Text variant="caption" color="secondary" style={styles.time}>
          {time}
        </Text>
      }
      onPress={onPress && (() => onPress(event))}
    />
  );
});

const styles = StyleSheet.create({
  time: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
