// Commands are not React Query mutations, because the mutation cache would
// keep their input, and with it a panel password.

import { useCallback, useRef, useState } from 'react';
import { followCommand } from '../commands/followCommand';
import { toAppError, type AppError } from '../services/errors';
import type { Command } from '../services/types';
import { useSessionScope } from '../stores/sessionScope';

interface CommandState {
  isPending: boolean;
  /** The command that the server accepted, while the panel has not answered. */
  command: Command | null;
  error: AppError | null;
}

export interface CommandFlow<Input> extends CommandState {
  /** Resolves to the acknowledged command, otherwise to null. Never rejects. */
  send: (input: Input) => Promise<Command | null>;
  /** Clears the error. */
  reset: () => void;
}

/** Follows a request's command, and rejects unless the panel acknowledges it. */
export type FollowRequest = (request: Promise<Command>) => Promise<Command>;

const IDLE_STATE: CommandState = {
  isPending: false,
  command: null,
  error: null,
};

export function useCommand<Input>(
  execute: (
    input: Input,
    followRequest: FollowRequest
  ) => Promise<Command | null>
): CommandFlow<Input> {
  const scope = useSessionScope();
  const [state, setState] = useState(IDLE_STATE);
  // A second tap can arrive before the first has rendered.
  const isRunning = useRef(false);

  const followRequest: FollowRequest = async request => {
    const command = await request;
    setState({ isPending: true, command, error: null });
    return followCommand(scope, command);
  };

  async function send(input: Input): Promise<Command | null> {
    if (isRunning.current) {
      return null;
    }
    isRunning.current = true;
    setState({ ...IDLE_STATE, isPending: true });
    try {
      const command = await execute(input, followRequest);
      setState(IDLE_STATE);
      return command;
    } catch (error) {
      setState({ ...IDLE_STATE, error: toAppError(error) });
      return null;
    } finally {
      isRunning.current = false;
    }
  }

  const reset = useCallback(
    () => setState(current => ({ ...current, error: null })),
    []
  );

  return { ...state, send, reset };
}
