import { createContext, useContext, useEffect, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { usePlatform } from '../platform/PlatformContext';
import type { KeyValueStore } from '../platform/types';
import { darkTheme, lightTheme, type Theme } from './colors';

type Appearance = 'system' | 'light' | 'dark';

interface AppearanceState {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
}

function createAppearanceStore(
  storage: KeyValueStore
): StoreApi<AppearanceState> {
  return createStore<AppearanceState>()(
    persist(
      set => ({
        appearance: 'system',
        setAppearance: appearance => set({ appearance }),
      }),
      { name: 'appearance', storage: createJSONStorage(() => storage) }
    )
  );
}

const AppearanceContext = createContext<StoreApi<AppearanceState> | null>(null);
const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { storage, setColorScheme } = usePlatform();
  const [store] = useState(() => createAppearanceStore(storage));
  const appearance = useStore(store, state => state.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(
    () => setColorScheme(appearance === 'system' ? null : appearance),
    [appearance, setColorScheme]
  );

  return (
    <AppearanceContext value={store}>
      <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
        {children}
      </ThemeContext>
    </AppearanceContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useAppearance(): AppearanceState {
  const store = useContext(AppearanceContext);
  if (store === null) {
    throw new Error('useAppearance requires a ThemeProvider');
  }
  return useStore(store);
}
