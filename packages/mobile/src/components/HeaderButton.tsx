import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, useTheme } from '../theme';
import type { Action } from './Button';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Action {
  /** Replaces the visible label. */
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function HeaderButton({
  label,
  onPress,
  icon: Icon,
  isDisabled = false,
  isLoading = false,
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  const color = isDisabled ? colors.secondaryText : tones.primary.foreground;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && !isLoading && styles.disabled]}
    >
      {isLoading && <Spinner />}
      {!isLoading && Icon && <Icon size={20} color={color} />}
      {!isLoading && !Icon && (
        <Text variant="headline" maxFontSizeMultiplier={1.3} style={{ color }}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  disabled: { opacity: 0.55 },
});
