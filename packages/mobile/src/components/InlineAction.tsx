import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, useTheme, type Tone } from '../theme';
import type { Action } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Action {
  /** Replaces the chevron, for an action that opens no screen. */
  icon?: LucideIcon;
  tone?: Tone;
}

/** A link below the message of a Note or Banner. */
export function InlineAction({
  label,
  onPress,
  icon: Icon = ChevronRight,
  tone = 'primary',
}: Props): ReactElement {
  const { tones } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.action}
    >
      <Text variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </Text>
      <Icon size={16} color={tones[tone].foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the space above and below the label.
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  label: { flexShrink: 1, fontSize: 15, lineHeight: 20 },
});
