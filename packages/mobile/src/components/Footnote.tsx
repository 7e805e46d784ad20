import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Text } from './Text';

export function Footnote({ children }: PropsWithChildren): ReactElement {
  return (
    <Text variant="caption" color="secondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs },
});
