// Request fields that several resources share. Each accepts the spellings that
// people type and outputs one canonical form.
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { PHONE_NUMBER_PATTERN, TIMEZONE_PATTERN } from '../protocol/index.js';

export const MAX_NAME_LENGTH = 40;
const MAX_EMAIL_LENGTH = 254;
const MAX_TYPED_LENGTH = 64;

/** Control characters, lone surrogates and line separators. */
const FORBIDDEN_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}]/u;

export const timestampSchema = z.string().meta({ format: 'date-time' });
export const idSchema = z.string().meta({ format: 'uuid' });
export const idInputSchema = z.guid().toLowerCase();

/** Counts code points, as JSON Schema does. */
export function createTextSchema(
  minLength: number,
  maxLength: number
): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      text => !FORBIDDEN_CHARACTER_PATTERN.test(text),
      'must not contain control characters'
    )
    .refine(text => {
      const { length } = [...text];
      return length >= minLength && length <= maxLength;
    }, `must have ${minLength} to ${maxLength} characters`)
    .meta({ minLength, maxLength });
}

export const nameSchema = createTextSchema(1, MAX_NAME_LENGTH);
export const labelSchema = createTextSchema(0, MAX_NAME_LENGTH);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(
    z.email({
      pattern: z.regexes.html5Email,
      error: 'must be an email address',
    })
  );

/** A one-time code, without its spaces and dashes and in upper case. */
export const typedCodeSchema = z
  .string()
  .max(MAX_TYPED_LENGTH)
  .overwrite(text =>
    text
      .normalize('NFKC')
      .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
      .toUpperCase()
  );

function normalizePhoneNumber(typedNumber: string): string | undefined {
  const compactNumber = typedNumber
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .replace('(0)', '')
    .replace(/[\p{Pd}()./]/gu, '')
    .replace(/^00/, '+');
  const parsed = parsePhoneNumberFromString(compactNumber, { extract: false });
  // "Possible", not "valid": alarm SIMs often use machine-to-machine ranges.
  return parsed?.isPossible() && !parsed.ext ? parsed.number : undefined;
}

export const phoneNumberSchema = z
  .string()
  .max(MAX_TYPED_LENGTH)
  .transform(typedNumber => normalizePhoneNumber(typedNumber) ?? '')
  .pipe(
    z
      .string()
      .regex(
        PHONE_NUMBER_PATTERN,
        'must be a phone number in international format'
      )
  );

/** Corrects the case of `name`. Keeps an alias such as Europe/Kyiv as given. */
function normalizeTimezone(name: string): string | undefined {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', {
      timeZone: name,
    }).resolvedOptions();
    return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
  } catch {
    return undefined;
  }
}

export const timezoneSchema = z
  .string()
  .trim()
  .max(MAX_TYPED_LENGTH)
  .transform(name => normalizeTimezone(name) ?? '')
  .pipe(z.string().regex(TIMEZONE_PATTERN, 'must be an IANA timezone name'));

/** Returns an array check that reports `field` of each item whose key repeats. */
export function requireUnique<Item>(
  field: string,
  getKey: (item: Item) => string | number
): (items: Item[], context: z.RefinementCtx) => void {
  return (items, context) => {
    const keys = items.map(getKey);
    const index = keys.findIndex(
      (key, keyIndex) => keys.indexOf(key) !== keyIndex
    );
    if (index === -1) return;
    context.addIssue({
      code: 'custom',
      path: [index, field],
      message: 'duplicates an earlier entry',
    });
  };
}
