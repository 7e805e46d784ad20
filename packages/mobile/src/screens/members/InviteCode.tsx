import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { formatDateTime } from '../../formatting/time';
import type { Invite } from '../../services/types';
import { radius, spacing, useTheme } from '../../theme';

export function InviteCode({ invite }: { invite: Invite }): ReactElement {
  const backgroundColor = useTheme().tones.primary.background;
  return (
    <View style={[styles.container, { backgroundColor }]}>
      <Text
        variant="largeTitle"
        color="primary"
        isCentered
        selectable
        style={styles.code}
      >
        {invite.code}
      </Text>
      <Text variant="caption" color="primary" isCentered>
        Works once, until {formatDateTime(invite.expiresAt)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  code: { letterSpacing: 2, fontVariant: ['tabular-nums'] },
});
