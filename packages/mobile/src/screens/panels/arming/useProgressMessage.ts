import type { Arming } from '../../../hooks/useArming';
import { usePasswordPrompt } from '../../../hooks/usePasswords';

export const WAITING_MESSAGE = 'Waiting for the panel to confirm…';

/** Describes the arm or disarm command in flight, or returns null. */
export function useProgressMessage({
  pendingType,
  otherUserCommand,
}: Arming): string | null {
  const isAskingForPassword = usePasswordPrompt().request !== null;
  if (otherUserCommand) {
    const verb = otherUserCommand.type === 'arm' ? 'arming' : 'disarming';
    return `${otherUserCommand.userName} is ${verb} this panel…`;
  }
  return pendingType && !isAskingForPassword ? WAITING_MESSAGE : null;
}
