import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '../theme';
import type { Action } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Action {
  isSelected?: boolean;
  hasMenu?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  hasMenu = false,
}: Props): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.text : colors.card;
  const color = isSelected ? colors.background : colors.text;
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor }]}>
        <Text
          variant="captionStrong"
          numberOfLines={1}
          style={[styles.label, { color }]}
        >
          {label}
        </Text>
        {hasMenu && <ChevronDown size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, fontSize: 14 },
});
