import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  HeaderShownContext,
  useHeaderHeight,
} from '@react-navigation/elements';
import { useContext } from 'react';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PullToRefresh } from '../hooks/usePullToRefresh';
import { spacing } from '../theme';
import { useRefreshControl } from './useRefreshControl';

const MAX_CONTENT_WIDTH = 640;

/** Content container style for a scroll view or list inside ScreenFrame. */
export function useScreenContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    ...styles.content,
    paddingBottom: spacing.lg + (hasTabBar ? 0 : insets.bottom),
  };
}

/** Keeps its children clear of the status bar, cutouts and the keyboard. */
export function ScreenFrame({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const hasHeader = useContext(HeaderShownContext);
  const headerHeight = useHeaderHeight();
  return (
    <KeyboardAvoidingView
      // Android also needs padding: an edge-to-edge window does not resize.
      behavior="padding"
      keyboardVerticalOffset={hasHeader ? headerHeight : 0}
      style={[
        styles.frame,
        {
          paddingTop: hasHeader ? 0 : insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

interface Props extends PropsWithChildren, Partial<PullToRefresh> {
  /** Follows the content, at the bottom of the screen when space is left. */
  footer?: ReactNode;
}

export function Screen({
  children,
  footer,
  ...refreshProps
}: Props): ReactElement {
  const refreshControl = useRefreshControl(refreshProps);
  const contentStyle = useScreenContentStyle();
  return (
    <ScreenFrame>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.stack]}
        refreshControl={refreshControl}
      >
        {children}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  stack: { gap: spacing.md },
  footer: { marginTop: 'auto', paddingTop: spacing.md, gap: spacing.sm },
});
