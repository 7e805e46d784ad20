// `commandText` is `<password> <VERB>`. It is never stored, logged or echoed.
import { z } from 'zod';
import { createValidationError } from '../common/api-error.js';
import type { CommandRow } from '../database/schema/index.js';
import { PASSWORD_PATTERN } from '../protocol/index.js';

const MAX_COMMAND_TEXT_LENGTH = 64;

export const commandTextSchema = z
  .string()
  .max(MAX_COMMAND_TEXT_LENGTH)
  .describe('The panel password, a space and the command type in capitals');

/** Throws unless the verb of `commandText` is the authorised command `type`. */
export function extractPassword(
  commandText: string,
  type: CommandRow['type']
): string {
  const [password = '', verb, ...extraWords] = commandText.trim().split(/ +/);
  const isValid =
    PASSWORD_PATTERN.test(password) &&
    verb?.toLowerCase() === type &&
    extraWords.length === 0;
  if (!isValid) {
    throw createValidationError(
      'commandText',
      `must be a password of 4 to 6 digits followed by ${type.toUpperCase()}`
    );
  }
  return password;
}
