import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_CODE_PATTERN = /^(08|53|57)/;
const DEADLOCK_DETECTED = '40P01';
const FOREIGN_KEY_VIOLATION = '23503';

export class ConnectionError extends Error {}

/** Returns the driver's error. Drizzle's wrapper quotes the query parameters. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError || error instanceof ConnectionError
    ? error.cause
    : error;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof ConnectionError) return true;
  if (!(error instanceof DrizzleQueryError)) return false;
  // An error without an SQLSTATE comes from the connection, not from the query.
  return (
    !(error.cause instanceof pg.DatabaseError) ||
    error.cause.severity === 'FATAL' ||
    UNAVAILABLE_CODE_PATTERN.test(error.cause.code ?? '')
  );
}

/** True after a deadlock, or when a referenced row was deleted concurrently. */
export function isTransactionConflict(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return (
    cause instanceof pg.DatabaseError &&
    (cause.code === DEADLOCK_DETECTED || cause.code === FOREIGN_KEY_VIOLATION)
  );
}

/** True when a row refers to a user or a session that no longer exists. */
export function isUserOrSessionDeleted(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return (
    cause instanceof pg.DatabaseError &&
    cause.code === FOREIGN_KEY_VIOLATION &&
    /_(users|sessions)_id_fk$/.test(cause.constraint ?? '')
  );
}
