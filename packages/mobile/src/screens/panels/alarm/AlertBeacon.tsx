import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { gradients, onGradient, radius, type Tone } from '../../../theme';

const MAX_SIZE = 220;
// Below this window height the beacon shrinks to leave room for the text.
const FULL_SIZE_WINDOW_HEIGHT = 800;
const MIN_SIZE = 110;

interface Props {
  icon: LucideIcon;
  tone: Tone;
}

/** An icon in concentric circles, which pulse during an alarm. */
export function AlertBeacon({ icon: Icon, tone }: Props): ReactElement {
  const { height } = useWindowDimensions();
  const heightDeficit = Math.max(FULL_SIZE_WINDOW_HEIGHT - height, 0);
  const size = Math.max(MAX_SIZE - heightDeficit / 2, MIN_SIZE);
  const scale = useSharedValue(1);

  useEffect(() => {
    scale.set(
      tone === 'danger'
        ? withRepeat(withTiming(0.88, { duration: 700 }), -1, true)
        : 1
    );
  }, [scale, tone]);

  return (
    <View aria-hidden style={[styles.beacon, { width: size, height: size }]}>
      <Animated.View
        style={[styles.circle, styles.outer, { transform: [{ scale }] }]}
      >
        <View style={[styles.circle, styles.middle]} />
      </Animated.View>
      <View style={[styles.circle, styles.inner]}>
        <Icon size={size / 4} color={gradients[tone][0]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  beacon: { alignSelf: 'center' },
  circle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  outer: { inset: 0, backgroundColor: onGradient.subtleFill },
  middle: { inset: '12%', backgroundColor: onGradient.fill },
  inner: { inset: '24%', backgroundColor: onGradient.button },
});
