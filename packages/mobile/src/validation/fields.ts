// Each input's rule. Outputs are normalised, and messages are for the user.

import { z } from 'zod';
import { LIMITS } from './limits';
import { normalizePhoneNumber } from './phoneNumber';

type TextField<Output = string> = z.ZodType<Output, string>;

/** Also converts full-width digits and drops pasted direction marks. */
function removeSeparators(text: string): string {
  return text.normalize('NFKC').replace(/[\s\p{Cf}\p{Pd}]/gu, '');
}

export const labelField = z
  .string()
  .trim()
  .refine(
    text => [...text].length <= LIMITS.nameMaxLength,
    `Use ${LIMITS.nameMaxLength} characters or fewer.`
  )
  .regex(/^[^\p{Cc}\p{Cs}\p{Zl}\p{Zp}]*$/u, 'Use one line, without tabs.');

export const nameField = labelField.min(1, 'Enter a name.');

export const siteTypeField = z.enum(['home', 'shop', 'office']);

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter an email address.')
  .max(LIMITS.emailMaxLength, 'That email address is too long.')
  .pipe(
    z.email({
      pattern: z.regexes.html5Email,
      error: 'Enter an email address like sam@example.com.',
    })
  );

export const signInCodeField = z
  .string()
  .overwrite(removeSeparators)
  .regex(
    new RegExp(`^\\d{${LIMITS.signInCodeLength}}$`),
    `Enter the ${LIMITS.signInCodeLength}-digit code from the email.`
  );

export const inviteCodeField = z
  .string()
  .overwrite(removeSeparators)
  .toUpperCase()
  .regex(
    new RegExp(`^[A-Z\\d]{${LIMITS.inviteCodeLength}}$`),
    `Enter the ${LIMITS.inviteCodeLength}-character code, like ABCD-EFGH.`
  );

/** Stays a string, because leading zeros count. */
export const passwordField = z
  .string()
  .overwrite(removeSeparators)
  .regex(
    new RegExp(
      `^\\d{${LIMITS.passwordMinLength},${LIMITS.passwordMaxLength}}$`
    ),
    `Enter ${LIMITS.passwordMinLength} to ${LIMITS.passwordMaxLength} digits.`
  );

export const phoneNumberField = z
  .string()
  .transform(normalizePhoneNumber)
  .pipe(
    z.string(
      'Enter the full number with its country code, like +44\u00a07700\u00a0900123.'
    )
  );

function createIntegerField(
  minimum: number,
  maximum: number
): TextField<number> {
  const message = `Enter a whole number from ${minimum} to ${maximum}.`;
  return z
    .string()
    .normalize('NFKC')
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number(message).min(minimum, message).max(maximum, message));
}

export const delayField = createIntegerField(0, LIMITS.maxDelaySec);
export const zoneField = createIntegerField(1, LIMITS.maxZone);
