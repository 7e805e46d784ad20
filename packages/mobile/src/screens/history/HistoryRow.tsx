import { memo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EventRow, GroupItem, SectionHeader } from '../../components';
import { formatDay, MINUTE_MS } from '../../formatting/time';
import { useServerTime } from '../../hooks/useServerTime';
import { spacing } from '../../theme';

interface Props extends ComponentProps<typeof EventRow> {
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

function DayHeader({ at }: { at: string }): ReactElement {
  const now = useServerTime(MINUTE_MS);
  return (
    <View style={styles.dayHeader}>
      <SectionHeader title={formatDay(at, now)} />
    </View>
  );
}

/** An event, below its day's header when it is the first of that day. */
export const HistoryRow = memo(function HistoryRow({
  isFirstOfDay,
  isLastOfDay,
  ...rowProps
}: Props): ReactElement {
  return (
    <View style={isLastOfDay && styles.lastOfDay}>
      {isFirstOfDay && <DayHeader at={rowProps.event.at} />}
      <GroupItem isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <EventRow {...rowProps} />
      </GroupItem>
    </View>
  );
});

const styles = StyleSheet.create({
  dayHeader: { paddingBottom: spacing.md },
  lastOfDay: { paddingBottom: spacing.md },
});
