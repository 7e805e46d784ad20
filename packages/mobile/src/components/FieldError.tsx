import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { spacing, useTheme } from '../theme';
import { Text } from './Text';

interface Props {
  message?: string | null;
}

export function FieldError({ message }: Props): ReactElement | null {
  const { tones } = useTheme();
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View role="alert" style={styles.error}>
      <View style={styles.icon}>
        <CircleAlert size={16} color={tones.danger.foreground} />
      </View>
      <Text variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.xs },
  icon: { paddingTop: 1 },
  message: { flexShrink: 1, fontWeight: '500' },
});
