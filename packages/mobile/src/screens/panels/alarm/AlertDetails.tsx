// Content blocks for AlertLayout.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { onGradient, radius, spacing } from '../../../theme';

// Larger text stacks the facts.
const MAX_ROW_FONT_SCALE = 1.15;
// A longer value takes most of the row; otherwise the facts share it equally.
const MAX_SHORT_VALUE_LENGTH = 12;

interface FactsProps {
  facts: { label: string; value: string }[];
}

export function AlertFacts({ facts }: FactsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isRow = fontScale <= MAX_ROW_FONT_SCALE;
  return (
    <View style={[styles.facts, isRow && styles.row]}>
      {facts.map(({ label, value }) => (
        <View
          key={label}
          accessible
          style={[
            styles.fact,
            isRow && { flex: value.length > MAX_SHORT_VALUE_LENGTH ? 3 : 1 },
          ]}
        >
          <Text variant="caption" color="onGradientSecondary" isCentered>
            {label}
          </Text>
          <Text
            variant="title"
            color="onGradient"
            isCentered
            style={styles.factValue}
          >
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function AlertMessage({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text variant="bodyStrong" color="onGradient" role="status" isCentered>
      {message}
    </Text>
  );
}

export function AlertOutcome({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View role="status" style={styles.outcome}>
      <View>
        <CircleCheck size={20} color={onGradient.text} />
      </View>
      <Text variant="headline" color="onGradient" style={styles.outcomeText}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  fact: {
    minWidth: 80,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    backgroundColor: onGradient.inset,
  },
  factValue: { fontSize: 18, lineHeight: 24 },
  outcome: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.sheet,
    backgroundColor: onGradient.fill,
  },
  outcomeText: { flexShrink: 1, fontSize: 15, lineHeight: 20 },
});
