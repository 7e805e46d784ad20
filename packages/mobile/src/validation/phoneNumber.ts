import { parsePhoneNumberFromString } from 'libphonenumber-js';

/**
 * Returns the E.164 form, or null. The number must be possible, not valid:
 * alarm SIMs often use machine-to-machine ranges.
 */
export function normalizePhoneNumber(text: string): string | null {
  const international = text
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .replace('(0)', '')
    .replace(/[\p{Pd}()./]/gu, '')
    .replace(/^00/, '+');
  const parsed = parsePhoneNumberFromString(international, { extract: false });
  return parsed?.isPossible() && !parsed.ext ? parsed.number : null;
}
