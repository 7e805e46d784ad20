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

/** An explanation in a card or a sheet. `children` follow the message. */
export function Note({
  icon,
  title,
  message,
  tone = 'neutral',
  children,
}: Props): ReactElement {
  return (
    <View style={styles.note}>
      <IconCircle icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="secondary">
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
