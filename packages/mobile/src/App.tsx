import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppNavigation } from './navigation/AppNavigation';
import { PlatformContext } from './platform/PlatformContext';
import type { PlatformServices } from './platform/types';
import { DataProvider } from './stores/DataProvider';
import { ThemeProvider } from './theme';

interface Props {
  platform: PlatformServices;
  apiUrl: string;
}

export function App({ platform, apiUrl }: Props): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PlatformContext value={platform}>
          <ThemeProvider>
            <DataProvider apiUrl={apiUrl}>
              <AppNavigation />
            </DataProvider>
          </ThemeProvider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
