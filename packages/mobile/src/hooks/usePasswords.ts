import { useStore } from 'zustand';
import type { PasswordPromptState } from '../stores/passwordPrompt';
import { useSessionScope } from '../stores/sessionScope';

/** For the PIN pad, which is open while `request` is not null. */
export function usePasswordPrompt(): Omit<
  PasswordPromptState,
  'requestPassword'
> {
  return useStore(useSessionScope().passwordPrompt);
}

/** The returned function opens the PIN pad, which stores what is entered. */
export function useRequestPassword(): (
  panelId: string,
  reason: 'update' | 'joined'
) => Promise<string | null> {
  const { passwordPrompt } = useSessionScope();
  return (panelId, reason) =>
    passwordPrompt.getState().requestPassword({ panelId, reason });
}
