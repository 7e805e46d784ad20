import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, spacing, useTheme } from '../theme';
import { ListGroup } from './ListGroup';

interface Props {
  height: number;
  width?: DimensionValue;
}

export function Skeleton({ height, width }: Props): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        styles.block,
        { height, width, backgroundColor: colors.border, opacity },
      ]}
    />
  );
}

export function ListSkeleton({
  rowCount = 4,
}: {
  rowCount?: number;
}): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton height={36} width={36} />
            <View style={styles.lines}>
              <Skeleton height={12} width="60%" />
              <Skeleton height={10} width="35%" />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.sheet },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
