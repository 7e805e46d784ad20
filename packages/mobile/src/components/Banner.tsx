import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius, spacing, useTheme, type Tone } from '../theme';
import type { Action } from './Button';
import { InlineAction } from './InlineAction';
import { Text } from './Text';

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action & { icon?: LucideIcon };
}

export function Banner({
  message,
  title,
  tone = 'primary',
  icon,
  action,
}: Props): ReactElement {
  const { background, foreground } = useTheme().tones[tone];
  const isError = tone === 'danger';
  const Icon = icon ?? (isError ? CircleAlert : Info);
  const isNeutral = tone === 'neutral';
  useAnnouncement(isError ? message : null);

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: background }]}
    >
      <View style={styles.icon}>
        <Icon size={18} color={foreground} />
      </View>
      <View style={styles.texts}>
        <Text
          variant="captionStrong"
          color={isNeutral ? 'default' : tone}
          style={styles.text}
        >
          {title ?? message}
        </Text>
        {title ? (
          <Text variant="caption" style={styles.text}>
            {message}
          </Text>
        ) : null}
        {action && (
          <InlineAction {...action} tone={isNeutral ? 'primary' : tone} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
  },
  icon: { paddingTop: 1 },
  texts: { flex: 1, gap: 2 },
  text: { fontSize: 14, lineHeight: 19 },
});
