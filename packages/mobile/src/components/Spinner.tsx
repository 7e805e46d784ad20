import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme';

export function Spinner({ color }: { color?: string }): ReactElement {
  const { tones } = useTheme();
  return (
    <ActivityIndicator
      aria-label="In progress"
      color={color ?? tones.primary.foreground}
    />
  );
}
