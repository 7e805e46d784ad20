import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconCircle, Text } from '../../components';
import { spacing, type Tone } from '../../theme';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
}

/** The centered heading at the top of a short screen. */
export function Introduction({
  icon,
  title,
  message,
  tone,
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={56} />
      <Text variant="title" role="heading" isCentered style={styles.text}>
        {title}
      </Text>
      <Text color="secondary" isCentered style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  text: { maxWidth: '100%' },
});
