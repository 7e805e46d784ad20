// Follows an accepted command to the panel's answer. Nothing is ever resent.

import { QueryObserver } from '@tanstack/react-query';
import { getCommandKey } from '../cache/queryKeys';
import { getCommand, isCommandResolved } from '../services/commands';
import { AppError } from '../services/errors';
import { getPanel } from '../services/panels';
import type { Command } from '../services/types';
import type { SessionScope } from '../stores/sessionScope';

/** How long after a command's deadline its final status may arrive. */
export const RESOLUTION_GRACE_MS = 5_000;

/**
 * Observes the cached command, which the socket and polling both update. Past
 * the deadline it asks once more, and rejects if the server is unreachable.
 */
function waitForResolution(
  { api, queryClient }: SessionScope,
  command: Command
): Promise<Command> {
  const queryKey = getCommandKey(command.id);
  const queryFn = (): Promise<Command> => getCommand(api, command.id);
  const latest = queryClient.getQueryData<Command>(queryKey) ?? command;
  const resolved = [command, latest].find(isCommandResolved);
  if (resolved) {
    return Promise.resolve(resolved);
  }

  queryClient.setQueryData(queryKey, latest);
  const observer = new QueryObserver(queryClient, { queryKey, queryFn });
  const timeoutMs =
    Date.parse(command.expiresAt) - Date.parse(command.createdAt);
  let timer: ReturnType<typeof setTimeout>;

  return new Promise<Command>((resolve, reject) => {
    observer.subscribe(({ data }) => {
      if (data && isCommandResolved(data)) {
        resolve(data);
      }
    });
    timer = setTimeout(() => {
      queryFn().then(resolve, reject);
    }, timeoutMs + RESOLUTION_GRACE_MS);
  }).finally(() => {
    clearTimeout(timer);
    observer.destroy();
  });
}

export function getFailure({ id, type, status, error }: Command): AppError {
  const message = `Command ${id} (${type}) ended with status ${status}`;
  if (status === 'failed') {
    return new AppError(error ?? 'unexpected', message);
  }
  return new AppError(
    type === 'pair' ? 'pairingTimedOut' : 'timedOut',
    message
  );
}

/**
 * Resolves to the acknowledged command once its panel is current in the cache.
 * Rejects with an AppError for every other outcome.
 */
export async function followCommand(
  scope: SessionScope,
  accepted: Command
): Promise<Command> {
  const command = await waitForResolution(scope, accepted);
  if (command.status !== 'acked') {
    throw getFailure(command);
  }
  if (command.panelId !== null) {
    // The command succeeded even if this request fails. Sync refetches it.
    await getPanel(scope.api, command.panelId).then(
      panel => scope.panelCache.storePanel(panel),
      () => undefined
    );
  }
  return command;
}
