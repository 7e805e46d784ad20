import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, spacing, useTheme } from '../theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.card }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md, borderRadius: radius.card },
});
