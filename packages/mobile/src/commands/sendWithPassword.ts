import { buildCommandText } from '../services/commands';
import { AppError, hasErrorCode } from '../services/errors';
import type { Command, CommandType } from '../services/types';
import type { SessionScope } from '../stores/sessionScope';

/** Returns the stored password, or asks for it. Null when the user cancels. */
export async function obtainPassword(
  { passwords, passwordPrompt }: SessionScope,
  panelId: string
): Promise<string | null> {
  // A failing keystore must not prevent a disarm, so the user is asked.
  const stored = await passwords.getPassword(panelId).catch(() => null);
  return (
    stored ??
    passwordPrompt.getState().requestPassword({ panelId, reason: 'missing' })
  );
}

/**
 * Calls `send` with the command text. When the panel rejects the password, it
 * is discarded and the user enters another. Null when the user cancels.
 */
export async function sendWithPassword(
  scope: SessionScope,
  { panelId, type }: { panelId: string; type: CommandType },
  send: (commandText: string) => Promise<Command>
): Promise<Command | null> {
  if (!scope.connection.getState().isOnline) {
    throw new AppError('offline', `No network for a ${type} command`);
  }

  let password = await obtainPassword(scope, panelId);
  while (password !== null) {
    try {
      return await send(buildCommandText(password, type));
    } catch (error) {
      if (!hasErrorCode(error, 'wrongPassword')) {
        throw error;
      }
    }
    await scope.passwords
      .removePasswords(id => id === panelId)
      .catch(() => undefined);
    password = await scope.passwordPrompt
      .getState()
      .requestPassword({ panelId, reason: 'rejected' });
  }
  return null;
}
