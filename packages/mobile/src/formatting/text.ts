import { formatIncompletePhoneNumber } from 'libphonenumber-js';

/** "1 entry" or "3 entries". */
export function formatCount(
  count: number,
  singular: string,
  plural: string
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Groups the digits of an E.164 number: "+44 7400 123456". */
export function formatPhoneNumber(phoneNumber: string): string {
  return formatIncompletePhoneNumber(phoneNumber);
}

/** Joins the non-empty parts: "Office · Shared with you". */
export function joinDetails(
  parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
