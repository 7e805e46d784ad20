import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { ErrorState, SheetHost } from '../components';
import { useSession } from '../hooks/useSession';
import { PasswordSheet } from '../screens/panels/password/PasswordSheet';
import { getErrorMessage } from '../services/errors';
import { useTheme, type Theme } from '../theme';
import { RootNavigator } from './RootNavigator';

function createNavigationTheme(theme: Theme): NavigationTheme {
  const { background, card, text, border } = theme.colors;
  return {
    dark: theme.isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      background,
      card,
      text,
      border,
      primary: theme.tones.primary.foreground,
      notification: theme.tones.danger.foreground,
    },
  };
}

export function AppNavigation(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const session = useSession();

  return (
    <View style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {session.status === 'unavailable' ? (
        <ErrorState
          title="Couldn’t open Wardline"
          message={getErrorMessage(session.error)}
          onRetry={session.restoreSession}
        />
      ) : (
        <NavigationContainer theme={navigationTheme}>
          <SheetHost>
            <RootNavigator isSignedIn={session.status === 'signedIn'} />
            <PasswordSheet />
          </SheetHost>
        </NavigationContainer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
