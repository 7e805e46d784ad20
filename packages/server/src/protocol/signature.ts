import { createHmac, timingSafeEqual } from 'node:crypto';

/** Part of the signed input, so that a command never verifies as a report. */
type Direction = 'command' | 'report';

/** In base64url characters: 96 bits. */
const SIGNATURE_LENGTH = 16;
const SIGNATURE_PATTERN = new RegExp(`^[\\w-]{${SIGNATURE_LENGTH}}$`);

function computeSignature(
  direction: Direction,
  fields: string[],
  pairingKey: string
): string {
  return createHmac('sha256', Buffer.from(pairingKey, 'base64url'))
    .update(`${direction}:${fields.join(' ')}`)
    .digest('base64url')
    .slice(0, SIGNATURE_LENGTH);
}

/** Ignores repeated spaces and surrounding whitespace, which gateways alter. */
export function splitFields(text: string): string[] {
  return text.trim().split(/ +/);
}

/** Returns the text that consists of `fields` and their signature. */
export function signFields(
  direction: Direction,
  fields: string[],
  pairingKey: string
): string {
  return [...fields, computeSignature(direction, fields, pairingKey)].join(' ');
}

/** Checks in constant time that the last of `fields` signs the others. */
export function hasValidSignature(
  direction: Direction,
  fields: string[],
  pairingKey: string
): boolean {
  const signature = fields.at(-1) ?? '';
  const expected = computeSignature(direction, fields.slice(0, -1), pairingKey);
  return (
    SIGNATURE_PATTERN.test(signature) &&
    timingSafeEqual(Buffer.from(signature), Buffer.from(expected))
  );
}
