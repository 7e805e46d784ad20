import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

export function KeypadHelpNote({ children }: PropsWithChildren): ReactElement {
  return (
    <Card style={styles.card}>
      <IconCircle icon={Grid3x3} tone="neutral" />
      <View style={styles.texts}>
        <Text variant="bodyStrong">At the panel</Text>
        <Text variant="caption" color="secondary">
          RFID tags, voice memo and speed dial are set on the panel’s keypad.
        </Text>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  texts: { flex: 1, gap: spacing.xs },
});
