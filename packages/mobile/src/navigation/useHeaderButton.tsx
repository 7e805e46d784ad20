import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef, type ComponentProps } from 'react';
import { HeaderButton } from '../components';

/** Shows a button at the right of the header while the caller is mounted. */
export function useHeaderButton({
  label,
  onPress,
  isDisabled,
  isLoading,
}: Omit<ComponentProps<typeof HeaderButton>, 'icon'>): void {
  const navigation = useNavigation();
  // Keeps the header from rendering again with each keystroke.
  const latestOnPress = useRef(onPress);
  useLayoutEffect(() => {
    latestOnPress.current = onPress;
  });

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <HeaderButton
          label={label}
          isDisabled={isDisabled}
          isLoading={isLoading}
          onPress={() => latestOnPress.current()}
        />
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, label, isDisabled, isLoading]);
}
