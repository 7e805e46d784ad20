import { z } from 'zod';

const STATUS_BY_ERROR_CODE = {
  validationFailed: 400,
  invalidCode: 400,
  invalidInvite: 400,
  countryNotAllowed: 400,
  unauthorized: 401,
  forbidden: 403,
  notFound: 404,
  commandInFlight: 409,
  pairingInFlight: 409,
  panelNotPaired: 409,
  configurationNotImported: 409,
  panelArmed: 409,
  onBackupPower: 409,
  upgradeInProgress: 409,
  noFirmwareAvailable: 409,
  lastOwner: 409,
  alreadyMember: 409,
  payloadTooLarge: 413,
  rateLimited: 429,
  tooManyWrongPasswords: 429,
  internalError: 500,
  serviceUnavailable: 503,
  mailUnavailable: 503,
} as const;

type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const apiErrorSchema = z
  .object({
    code: z
      .enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[])
      .meta({ id: 'ErrorCode' }),
    message: z.string(),
    field: z
      .string()
      .optional()
      .describe('Dotted path of the invalid field, such as numbers.2.number'),
  })
  .meta({ id: 'ApiError' });

/** An error that is sent to the client. `message` must not quote request values. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string
  ) {
    super(message);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}

export function createValidationError(
  field: string,
  message: string
): ApiError {
  return new ApiError('validationFailed', `${field}: ${message}`, field);
}
