import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { GradientBackground, Text, Touchable } from '../../../components';
import type { Presentation } from '../../../formatting/states';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { gradients, onGradient, spacing } from '../../../theme';
import { AlertBeacon } from './AlertBeacon';

interface Props extends PropsWithChildren {
  presentation: Presentation;
  subtitle: string;
  /** Buttons, which stay on screen while the content scrolls. */
  actions: ReactNode;
  onClose: () => void;
}

export function AlertLayout({
  presentation: { label, icon, tone },
  subtitle,
  actions,
  onClose,
  children,
}: Props): ReactElement {
  const isFocused = useIsFocused();
  useAnnouncement(`${label}. ${subtitle}`);

  return (
    <View style={styles.fill}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <GradientBackground gradient={gradients[tone]} />
      <SafeAreaView style={styles.fill}>
        <View style={styles.fill}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            <AlertBeacon icon={icon} tone={tone} />
            <View style={styles.titles}>
              <Text
                variant="largeTitle"
                color="onGradient"
                role="heading"
                isCentered
                style={styles.title}
              >
                {label}
              </Text>
              <Text variant="title" color="onGradient" isCentered>
                {subtitle}
              </Text>
            </View>
            {children}
          </ScrollView>
          <Touchable aria-label="Close" onPress={onClose} style={styles.close}>
            <X size={26} color={onGradient.text} />
          </Touchable>
        </View>
        <View style={styles.actions}>{actions}</View>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
  },
  close: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  titles: { gap: spacing.xs },
  title: { fontSize: 36, lineHeight: 42 },
  actions: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
});
