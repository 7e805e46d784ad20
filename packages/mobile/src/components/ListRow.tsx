import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme, type Tone } from '../theme';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  value?: string;
  valueTone?: Tone;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Colors the row as an action, which has no chevron. */
  tone?: Tone;
  onPress?: () => void;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Accessibility label. The default is the row's text. */
  label?: string;
}

export function ListRow({
  title,
  subtitle,
  value,
  valueTone,
  icon: Icon,
  leading,
  trailing,
  tone,
  onPress,
  isDisabled = false,
  isLoading = false,
  label,
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  const iconColor = tone ? tones[tone].foreground : colors.secondaryText;
  const hasChevron = onPress && !tone && !trailing && !isLoading;

  const content = (
    <>
      {leading}
      {Icon && <Icon size={20} color={iconColor} />}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text variant="bodyStrong" color={tone}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text color={valueTone ?? 'secondary'} style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {isLoading ? <Spinner /> : trailing}
      {hasChevron && <ChevronRight size={18} color={colors.secondaryText} />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={label ?? [title, subtitle, value].filter(Boolean).join(', ')}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  // The value wraps below the title when both do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  titles: { maxWidth: '100%' },
  value: { maxWidth: '100%', fontSize: 15 },
  disabled: { opacity: 0.45 },
});
