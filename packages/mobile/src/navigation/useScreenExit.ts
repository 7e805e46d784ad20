import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `exitScreen` once `trigger` is truthy and the screen is focused:
 * goBack and replace act on the top screen, which can be an Alarm alert. The
 * call follows the render in which the caller turns its DiscardGuard off.
 */
export function useScreenExit<Trigger>(
  trigger: Trigger,
  exitScreen: (trigger: NonNullable<Trigger>) => void
): void {
  const isFocused = useIsFocused();
  const handleExit = useEffectEvent(exitScreen);
  useEffect(() => {
    if (trigger && isFocused) {
      handleExit(trigger);
    }
  }, [trigger, isFocused]);
}
