import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import { useContext, useEffect } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius, spacing, useTheme, type Tone } from '../theme';
import { IconCircle } from './IconCircle';
import { RegisterSheetContext } from './SheetHost';
import { Text } from './Text';

const FADE_IN = FadeIn.duration(200);
const FADE_OUT = FadeOut.duration(150);

interface ContentProps extends PropsWithChildren {
  onClose: () => void;
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
}

function SheetContent({
  onClose,
  title,
  message,
  icon,
  tone,
  children,
}: ContentProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const registerSheet = useContext(RegisterSheetContext);

  useAnnouncement(title);
  useEffect(() => registerSheet(), [registerSheet]);
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose();
        return true;
      }
    );
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Animated.View
      entering={FADE_IN}
      exiting={FADE_OUT}
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={() => onClose()}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <BottomSheet
        // By default the sheet is one slider, which hides its controls from
        // screen readers.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        onClose={onClose}
        topInset={insets.top + spacing.sm}
        backgroundComponent={null}
        handleComponent={null}
        style={[styles.sheet, { backgroundColor: colors.card }]}
      >
        <BottomSheetScrollView>
          <View
            style={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            <View
              style={[
                styles.handle,
                { backgroundColor: colors.toggleTrackOff },
              ]}
            />
            <View style={styles.texts}>
              <View style={styles.heading}>
                {icon && <IconCircle icon={icon} tone={tone} size={44} />}
                <Text variant="title" role="heading" style={styles.title}>
                  {title}
                </Text>
              </View>
              {message ? <Text color="secondary">{message}</Text> : null}
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

interface Props extends ContentProps {
  isOpen: boolean;
}

/** Hidden while another screen, such as Alarm alert, covers its screen. */
export function Sheet({ isOpen, ...contentProps }: Props): ReactElement | null {
  const isScreenFocused = useIsFocused();
  if (!isOpen || !isScreenFocused) {
    return null;
  }
  return (
    <Portal>
      <SheetContent {...contentProps} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  content: { gap: spacing.md, paddingHorizontal: 20, paddingTop: spacing.sm },
  handle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    marginBottom: spacing.xs,
    borderRadius: radius.pill,
  },
  texts: { gap: spacing.sm, marginBottom: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
