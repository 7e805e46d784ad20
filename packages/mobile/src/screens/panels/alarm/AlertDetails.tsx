// Content blocks for AlertLayout.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, useAnnouncement } from '../../../components';
import { onGradient, radius, spacing } from '../../../theme';

// Larger text stacks the facts.
const MAX_ROW_FONT_SCALE = 1.15;

interface FactsProps {
  facts: { label: string; value: string }[];
}

export function AlertFacts({ facts }: FactsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexDirection = fontScale > MAX_ROW_FONT_SCALE ? 'column' : 'row';
  return (
    <View style={[styles.facts, { flexDirection }]}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={styles.fact}>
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
      <CircleCheck size={20} color={onGradient.text} />
      <Text variant="headline" color="onGradient" style={styles.outcomeText}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.sm },
  fact: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 104,
    paddingHorizontal: 6,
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
  outcomeText: { flexShrink: 1 },
});
