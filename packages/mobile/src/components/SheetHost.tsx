import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Registers an open sheet and returns the function that unregisters it. */
export const RegisterSheetContext = createContext<() => () => void>(() => {
  throw new Error('Sheet requires a SheetHost');
});

/**
 * Renders sheets above `children`, and hides `children` from screen readers
 * while a sheet is open.
 */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <PortalProvider>
        <View
          aria-hidden={openSheetCount > 0}
          // Flattening this view when aria-hidden changes would remount the
          // native screens.
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </RegisterSheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
