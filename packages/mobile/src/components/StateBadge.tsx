import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PANEL_STATES } from '../formatting/states';
import type { Panel } from '../services/types';
import { radius, spacing, useTheme } from '../theme';
import { Text } from './Text';

export function StateBadge({ state }: Pick<Panel, 'state'>): ReactElement {
  const { colors, tones } = useTheme();
  const { label, icon: Icon, tone } = PANEL_STATES[state];
  const { background, foreground } = tones[tone];
  const isFilled = state === 'alarm';
  const color = isFilled ? colors.onDangerFill : foreground;

  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: isFilled ? colors.dangerFill : background },
      ]}
    >
      <Icon size={14} strokeWidth={2.4} color={color} />
      <Text variant="captionStrong" style={{ color }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.pill,
  },
});
