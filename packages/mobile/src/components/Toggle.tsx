import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { radius, useTheme } from '../theme';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A switch with a 44 pt touch target; the built-in one is 31 pt high. */
export function Toggle({
  label,
  value,
  onChange,
  isDisabled = false,
}: ToggleProps): ReactElement {
  const { colors } = useTheme();
  const trackColor = value ? colors.toggleTrackOn : colors.toggleTrackOff;
  const thumbOffset = value ? THUMB_TRAVEL : 0;
  const translateX = useSharedValue(thumbOffset);
  useEffect(() => {
    translateX.set(withTiming(thumbOffset, { duration: 160 }));
  }, [thumbOffset, translateX]);

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.track, { backgroundColor: trackColor }]}>
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: colors.toggleThumb },
            { transform: [{ translateX }] },
          ]}
        />
      </View>
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<ToggleProps, 'label'> {
  title: string;
  subtitle?: string;
}

export function SwitchRow({
  title,
  subtitle,
  ...toggleProps
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={<Toggle label={title} {...toggleProps} />}
    />
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill },
  disabled: { opacity: 0.45 },
});
