// Every failure as a code, and each code in the user's words.

import type { CommandError, ErrorCode } from './types';

export type AppErrorCode =
  | ErrorCode
  | CommandError
  | 'offline'
  | 'unreachable'
  | 'timedOut'
  | 'pairingTimedOut'
  | 'testAlarmTimedOut'
  | 'secureStorage'
  | 'noMessagingApp'
  | 'unexpected';

export class AppError extends Error {
  readonly code: AppErrorCode;
  /** The request field that the server rejected, such as `numbers.2.number`. */
  readonly field: string | undefined;

  constructor(code: AppErrorCode, message: string, field?: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.field = field;
  }
}

export const SIGN_IN_FAILED_MESSAGE = 'Sign-in failed, try again.';

export const ERROR_MESSAGES: Record<AppErrorCode, string> = {
  validationFailed: 'Some details were not accepted. Check them and try again.',
  invalidCode: 'That code is wrong or has expired. Check it or get a new one.',
  invalidInvite:
    'That code is wrong, expired, already used or meant for another email address.',
  countryNotAllowed: 'This service cannot text SIM cards from that country.',
  unauthorized: 'You were signed out on this phone.',
  forbidden: 'Only an owner of this panel can do that.',
  notFound: 'That is no longer available.',
  commandInFlight:
    'The panel is still answering another request. Try again in a minute.',
  pairingInFlight:
    'This SIM number is already being paired. Try again in two minutes.',
  panelNotPaired:
    'This panel is no longer connected. An owner can reconnect it in Settings.',
  configurationNotImported:
    'The panel has not sent its stored details yet. Try again in a minute.',
  panelArmed: 'Disarm the panel before upgrading.',
  onBackupPower: 'Restore mains power before upgrading.',
  upgradeInProgress: 'An upgrade is already running.',
  noFirmwareAvailable: 'The panel already has the latest firmware.',
  lastOwner:
    'You are the only owner. Make someone else an owner, or delete the panel.',
  alreadyMember: 'That person already has access to this panel.',
  payloadTooLarge: 'That is too much to send. Shorten it and try again.',
  rateLimited: 'Too many attempts. Wait a while, then try again.',
  tooManyWrongPasswords:
    'Too many wrong passwords. Try again in 15 minutes. You can still arm and disarm by text.',
  internalError: 'Something went wrong on our side. Try again.',
  serviceUnavailable: 'Wardline is unavailable right now. Try again shortly.',
  mailUnavailable: 'The email could not be sent. Try again shortly.',
  relayRefused:
    'The mobile network refused the text to the panel. Check the SIM number.',
  relayUnavailable: 'Texts cannot be sent to the panel right now.',
  wrongPassword: 'The panel did not accept that password.',
  notInPairingMode:
    'This panel is already paired. Start pairing mode at its keypad with the master code, then try again.',
  expired: 'The text reached the panel too late, so nothing changed.',
  offline: 'You’re offline. Check your connection and try again.',
  unreachable: 'Can’t reach Wardline. Check your connection and try again.',
  timedOut: 'Panel did not answer. Check that it is powered and has signal.',
  pairingTimedOut:
    'Panel did not answer. Check that it is powered and has signal.',
  testAlarmTimedOut: 'The test alarm did not reach this phone in 30 seconds.',
  secureStorage:
    'This phone’s secure storage is unavailable. Unlock or restart the phone, then try again.',
  noMessagingApp: 'No app on this phone can send a text.',
  unexpected: 'Something went wrong. Try again.',
};

export function toAppError(error: unknown): AppError {
  return error instanceof AppError
    ? error
    : new AppError('unexpected', String(error));
}

export function getErrorMessage(error: unknown): string {
  // A newer server can send a code that this version does not list.
  return ERROR_MESSAGES[toAppError(error).code] ?? ERROR_MESSAGES.unexpected;
}

export function hasErrorCode(
  error: unknown,
  ...codes: AppErrorCode[]
): boolean {
  return error instanceof AppError && codes.includes(error.code);
}

/** Returns a rejection handler that rethrows its cause as `code`. */
export function rethrowAs(code: AppErrorCode): (cause: unknown) => never {
  return cause => {
    throw new AppError(code, String(cause));
  };
}
