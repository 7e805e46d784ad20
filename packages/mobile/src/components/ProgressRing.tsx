import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

const SIZE = 140;
const STROKE_WIDTH = 7;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
};
const TIMING = { duration: 1000, easing: Easing.linear };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface Props extends PropsWithChildren {
  /** From 0 (empty) to 1 (full). A change animates over one second. */
  progress: number;
  color: string;
  trackColor: string;
  fillColor?: string;
}

export function ProgressRing({
  progress,
  color,
  trackColor,
  fillColor = 'none',
  children,
}: Props): ReactElement {
  const gapLength = CIRCUMFERENCE * (1 - progress);
  const dashOffset = useSharedValue(gapLength);
  useEffect(() => {
    dashOffset.set(withTiming(gapLength, TIMING));
  }, [dashOffset, gapLength]);

  return (
    <View style={styles.ring}>
      <View aria-hidden style={styles.arc}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={trackColor} fill={fillColor} />
          <AnimatedCircle
            {...CIRCLE}
            stroke={color}
            fill="none"
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeDashoffset={dashOffset}
          />
        </Svg>
      </View>
      <View style={styles.center}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    justifyContent: 'center',
  },
  // An SVG arc starts at three o'clock.
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  center: { alignItems: 'center' },
});
