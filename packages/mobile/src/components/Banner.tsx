import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme, type Tone } from '../theme';
import type { Action } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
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
  useAnnouncement(isError ? message : null);

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: background }]}
    >
      <Icon size={18} color={foreground} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="captionStrong" color={tone} style={styles.text}>
            {title}
          </Text>
        ) : null}
        <Text
          variant={title ? 'caption' : 'captionStrong'}
          color={tone}
          style={styles.text}
        >
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text
              variant="captionStrong"
              color={tone}
              style={[styles.text, styles.actionLabel]}
            >
              {action.label}
            </Text>
          </Touchable>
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
  texts: { flex: 1, gap: 2 },
  text: { fontSize: 14, lineHeight: 19 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
