import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { onGradient, radius, spacing, useTheme, type Theme } from '../theme';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant =
  | 'primary'
  | 'secondary'
  | 'destructive'
  | 'destructiveSecondary'
  | 'plain'
  | 'gradientPrimary'
  | 'gradientSecondary';

/** The label and handler of a button that another component renders. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Action {
  variant?: Variant;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  { colors, tones }: Theme,
  variant: Variant
): [background: string, foreground: string] {
  switch (variant) {
    case 'primary':
      return [tones.primary.foreground, colors.onPrimary];
    case 'secondary':
      return [colors.fill, colors.text];
    case 'destructive':
      return [colors.dangerFill, colors.onDangerFill];
    case 'destructiveSecondary':
      return [colors.fill, tones.danger.foreground];
    case 'plain':
      return ['transparent', tones.primary.foreground];
    case 'gradientPrimary':
      return [onGradient.button, onGradient.buttonText];
    case 'gradientSecondary':
      return [onGradient.fill, onGradient.text];
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  style,
}: Props): ReactElement {
  const [backgroundColor, color] = getButtonColors(useTheme(), variant);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor },
        isDisabled && !isLoading && styles.disabled,
        style,
      ]}
    >
      {isLoading && <Spinner color={color} />}
      {!isLoading && Icon && <Icon size={20} color={color} />}
      <Text variant="headline" isCentered style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
