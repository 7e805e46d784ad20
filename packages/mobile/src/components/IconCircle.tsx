import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme, type Tone } from '../theme';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon: Icon,
  tone = 'primary',
  size = 36,
}: Props): ReactElement {
  const { background, foreground } = useTheme().tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: background },
      ]}
    >
      <Icon size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
