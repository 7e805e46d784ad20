import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Sheet, Text } from '../../components';
import {
  EVENT_SOURCES,
  EVENT_TYPES,
  formatEventZone,
} from '../../formatting/events';
import { differsFromPhoneTime, formatDateTime } from '../../formatting/time';
import { formatTimezone } from '../../formatting/timezones';
import type { Panel, PanelEvent } from '../../services/types';
import { spacing, useTheme } from '../../theme';

interface Props {
  event: PanelEvent;
  panel: Panel;
  onClose: () => void;
}

interface DetailProps {
  label: string;
  value: string | null;
}

function Detail({ label, value }: DetailProps): ReactElement | null {
  const { colors } = useTheme();
  if (value === null) {
    return null;
  }
  return (
    <View accessible style={[styles.detail, { borderColor: colors.border }]}>
      <Text color="secondary">{label}</Text>
      <Text variant="bodyStrong" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

export function EventDetailSheet({
  event,
  panel,
  onClose,
}: Props): ReactElement {
  const { label, icon, tone } = EVENT_TYPES[event.type];
  const hasOtherTime = differsFromPhoneTime(event.at, panel.timezone);
  return (
    <Sheet isOpen onClose={onClose} title={label} icon={icon} tone={tone}>
      <View>
        <Detail label="Panel" value={panel.name} />
        <Detail label="Zone" value={formatEventZone(event, panel.zones)} />
        <Detail label="Source" value={EVENT_SOURCES[event.source]} />
        <Detail label="Who" value={event.actorName} />
        <Detail
          label={hasOtherTime ? 'Your time' : 'Time'}
          value={formatDateTime(event.at)}
        />
        {hasOtherTime && (
          <Detail
            label={`Panel time (${formatTimezone(panel.timezone)})`}
            value={formatDateTime(event.at, panel.timezone)}
          />
        )}
      </View>
      <Button label="Done" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The value wraps below the label when both do not fit on one line.
  detail: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  value: { maxWidth: '100%' },
});
