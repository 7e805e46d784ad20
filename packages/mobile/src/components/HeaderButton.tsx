import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import type { Action } from './Button';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Action {
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function HeaderButton({
  label,
  onPress,
  isDisabled = false,
  isLoading = false,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={styles.button}
    >
      {isLoading ? (
        <Spinner />
      ) : (
        <Text
          variant="headline"
          color={isDisabled ? 'secondary' : 'primary'}
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
