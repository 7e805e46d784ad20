import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { Gradient } from '../theme';

interface Props {
  gradient: Gradient;
}

/** Fills its parent, which clips it with `overflow: 'hidden'` when rounded. */
export function GradientBackground({ gradient }: Props): ReactElement {
  const gradientId = useId();
  const [startColor, endColor] = gradient;
  return (
    <View aria-hidden style={[styles.fill, { backgroundColor: endColor }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0.3" y1="0" x2="0.7" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
