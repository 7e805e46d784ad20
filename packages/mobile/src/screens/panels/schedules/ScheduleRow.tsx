import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, Toggle, Touchable } from '../../../components';
import { formatScheduleEntry } from '../../../formatting/schedules';
import { joinDetails } from '../../../formatting/text';
import type { ScheduleEntry } from '../../../services/types';
import { spacing } from '../../../theme';

interface Props {
  entry: ScheduleEntry;
  isStored: boolean;
  isDisabled: boolean;
  onPress: () => void;
  onToggle: (enabled: boolean) => void;
}

export function ScheduleRow({
  entry,
  isStored,
  isDisabled,
  onPress,
  onToggle,
}: Props): ReactElement {
  const description = formatScheduleEntry(entry);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={joinDetails([
          entry.time,
          description,
          !isStored && 'Unsaved',
        ])}
        disabled={isDisabled}
        onPress={onPress}
        style={styles.texts}
      >
        <Text
          variant="title"
          color={entry.enabled ? 'default' : 'secondary'}
          style={styles.time}
        >
          {entry.time}
        </Text>
        <Text variant="caption" color="secondary">
          {description}
        </Text>
      </Touchable>
      {!isStored && (
        <Text variant="captionStrong" color="warning" aria-hidden>
          Unsaved
        </Text>
      )}
      <Toggle
        label={joinDetails([entry.time, description])}
        value={entry.enabled}
        isDisabled={isDisabled}
        onChange={onToggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1, paddingVertical: spacing.md },
  time: { fontSize: 26, lineHeight: 32, fontVariant: ['tabular-nums'] },
});
