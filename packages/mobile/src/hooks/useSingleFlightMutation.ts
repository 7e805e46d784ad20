import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * A `useMutation` whose `mutate` is ignored while a call is pending. A second
 * tap can arrive before the render that sets `isPending`.
 */
export function useSingleFlightMutation<Output, Input>(
  options: Omit<UseMutationOptions<Output, Error, Input>, 'onSettled'>
): UseMutationResult<Output, Error, Input> {
  const isRunning = useRef(false);
  const mutation = useMutation({
    ...options,
    onSettled() {
      isRunning.current = false;
    },
  });
  return {
    ...mutation,
    mutate(...parameters) {
      if (!isRunning.current) {
        isRunning.current = true;
        mutation.mutate(...parameters);
      }
    },
  };
}
