import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../theme';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function LargeTitle({ title, subtitle, action }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text variant="largeTitle" role="heading" style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: { flex: 1 },
});
