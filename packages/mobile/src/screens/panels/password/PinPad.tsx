import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../../components';
import { formatCount } from '../../../formatting/text';
import { radius, spacing, useTheme } from '../../../theme';
import { LIMITS } from '../../../validation/limits';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

function DigitDots({ digitCount }: { digitCount: number }): ReactElement {
  const { colors } = useTheme();
  const dotCount = Math.max(digitCount, LIMITS.passwordMinLength);
  return (
    <View
      accessible
      role="img"
      aria-live="polite"
      aria-label={`${formatCount(digitCount, 'digit', 'digits')} entered`}
      style={styles.dots}
    >
      {Array.from({ length: dotCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index < digitCount
              ? { backgroundColor: colors.text, borderColor: colors.text }
              : { borderColor: colors.secondaryText },
          ]}
        />
      ))}
    </View>
  );
}

interface Props {
  digitCount: number;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  cancelLabel: string;
  onCancel: () => void;
}

export function PinPad({
  digitCount,
  onDigit,
  onDelete,
  cancelLabel,
  onCancel,
}: Props): ReactElement {
  const { colors } = useTheme();

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        onPress={() => onDigit(digit)}
        style={[styles.key, { backgroundColor: colors.fill }]}
      >
        <Text maxFontSizeMultiplier={1.4} style={styles.digit}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.pad}>
      <DigitDots digitCount={digitCount} />
      {DIGIT_ROWS.map(digits => (
        <View key={digits.join()} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Touchable onPress={() => onCancel()} style={styles.key}>
          <Text variant="headline" color="primary" maxFontSizeMultiplier={1.4}>
            {cancelLabel}
          </Text>
        </Touchable>
        {renderDigitKey('0')}
        <Touchable
          aria-label="Delete last digit"
          onPress={() => onDelete()}
          style={styles.key}
        >
          <Delete size={26} strokeWidth={1.8} color={colors.text} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: spacing.sm },
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  dot: { width: 14, height: 14, borderWidth: 1.5, borderRadius: radius.pill },
  row: { flexDirection: 'row', gap: spacing.sm },
  key: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  digit: { fontSize: 24, lineHeight: 30, fontWeight: '500' },
});
