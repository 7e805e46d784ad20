import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import {
  onGradient,
  typography,
  useTheme,
  type Theme,
  type Tone,
} from '../theme';

type TextColor =
  'default' | 'secondary' | 'onGradient' | 'onGradientSecondary' | Tone;

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: TextColor;
  isCentered?: boolean;
}

function getTextColor(theme: Theme, color: TextColor): string {
  switch (color) {
    case 'default':
      return theme.colors.text;
    case 'secondary':
      return theme.colors.secondaryText;
    case 'onGradient':
      return onGradient.text;
    case 'onGradientSecondary':
      return onGradient.secondaryText;
    default:
      return theme.tones[color].foreground;
  }
}

export function Text({
  variant = 'body',
  color = 'default',
  isCentered = false,
  style,
  ...textProps
}: Props): ReactElement {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'largeTitle' ? 1.4 : 2}
      style={[
        typography[variant],
        { color: getTextColor(theme, color) },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
