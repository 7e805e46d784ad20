import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../theme';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
}

/** `children` are the buttons below the message. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={72} />
      <View style={styles.texts}>
        <Text variant="title" role="heading" isCentered>
          {title}
        </Text>
        <Text color="secondary" isCentered>
          {message}
        </Text>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  texts: { width: '100%', maxWidth: 320, gap: spacing.sm },
  actions: {
    width: '100%',
    maxWidth: 280,
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
