import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../theme';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceSheet<Value extends string | null | undefined>({
  options,
  value,
  onChange,
  ...sheetProps
}: Props<Value>): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map(({ value: optionValue, label, icon: Icon }) => {
          const isSelected = optionValue === value;
          return (
            <Touchable
              key={String(optionValue)}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => {
                onChange(optionValue);
                sheetProps.onClose();
              }}
              style={[styles.option, { borderColor: colors.border }]}
            >
              {Icon && <Icon size={20} color={colors.secondaryText} />}
              <Text
                variant="bodyStrong"
                color={isSelected ? 'primary' : 'default'}
                style={styles.label}
              >
                {label}
              </Text>
              {isSelected && (
                <Check size={20} color={tones.primary.foreground} />
              )}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  label: { flex: 1 },
});
