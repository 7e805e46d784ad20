// How the production entry points report that they cannot run.
import { unwrapQueryError } from './database/errors.js';

/** Node reports a failed connection to several addresses without a message. */
function getMessage(error: unknown): string {
  if (error instanceof AggregateError)
    return error.errors.map(getMessage).join('; ');
  return error instanceof Error ? error.message : String(error);
}

export function throwDatabaseFailure(error: unknown): never {
  const message = getMessage(unwrapQueryError(error));
  throw new Error(`Cannot use the database at DATABASE_URL: ${message}`);
}

export function exitWithFailure(error: unknown): never {
  console.error(getMessage(error));
  process.exit(1);
}
