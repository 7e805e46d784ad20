import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../theme';
import type { Action } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  action?: Action;
}

export function SectionHeader({ title, detail, action }: Props): ReactElement {
  return (
    <View style={[styles.header, action && styles.headerWithAction]}>
      <Text
        variant="captionStrong"
        color="secondary"
        role="heading"
        style={styles.title}
      >
        {title}
      </Text>
      {detail ? (
        <Text variant="captionStrong" color="secondary">
          {detail}
        </Text>
      ) : null}
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="captionStrong" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
  },
  // The touch target extends into the gaps above and below the header.
  headerWithAction: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  title: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.3 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
