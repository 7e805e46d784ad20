import type { useArming } from '../../../hooks/useArming';

export type Arming = ReturnType<typeof useArming>;

export const WAITING_MESSAGE = 'Waiting for the panel to confirm…';

/** Describes the arm or disarm command in flight, or returns null. */
export function getProgressMessage({
  pendingType,
  otherUserCommand,
}: Arming): string | null {
  if (otherUserCommand) {
    const verb = otherUserCommand.type === 'arm' ? 'arming' : 'disarming';
    return `${otherUserCommand.userName} is ${verb} this panel…`;
  }
  return pendingType ? WAITING_MESSAGE : null;
}
