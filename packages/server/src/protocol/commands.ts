// Texts to a panel: `[password] VERB id expiry [argument] signature`.
import { z } from 'zod';
import {
  booleanField,
  commandIdField,
  numbersField,
  pairingKeyField,
  passwordField,
  schedulesField,
  sequencesField,
  settingsField,
  timestampField,
  timezoneField,
  versionField,
} from './fields.js';
import {
  PASSWORD_PATTERN,
  type DecodeResult,
  type PanelCommand,
} from './messages.js';
import { hasValidSignature, signFields, splitFields } from './signature.js';

const commandCodec = z.object({
  commandId: commandIdField,
  expiresAt: timestampField,
  instruction: z.discriminatedUnion('type', [
    z.object({
      type: z.literal('pair'),
      password: passwordField,
      timezone: timezoneField,
    }),
    z.object({ type: z.literal(['arm', 'disarm']), password: passwordField }),
    z.object({
      type: z.literal('settings'),
      password: passwordField,
      settings: settingsField,
    }),
    z.object({
      type: z.literal('numbers'),
      password: passwordField,
      numbers: numbersField,
    }),
    z.object({
      type: z.literal('schedules'),
      password: passwordField,
      schedules: schedulesField,
    }),
    z.object({
      type: z.literal('firmware'),
      password: passwordField,
      version: versionField,
    }),
    z.object({ type: z.literal('status'), includeConfiguration: booleanField }),
    z.object({ type: z.literal('resend'), sequences: sequencesField }),
    z.object({ type: z.literal('unpair') }),
  ]),
});

/** For each verb that has an argument, the instruction property that holds it. */
const ARGUMENT_NAMES = new Map([
  ['PAIR', 'timezone'],
  ['SETTINGS', 'settings'],
  ['NUMBERS', 'numbers'],
  ['SCHEDULES', 'schedules'],
  ['FIRMWARE', 'version'],
  ['STATUS', 'includeConfiguration'],
  ['RESEND', 'sequences'],
]);

export interface ReceivedCommand extends PanelCommand {
  /** The key that a `PAIR` offers, or the key that signed another command. */
  pairingKey: string;
}

/** Throws a ZodError when a field of `command` is out of range. */
export function encodeCommand(
  command: PanelCommand,
  pairingKey: string
): string {
  const { commandId, expiresAt, instruction } = commandCodec.encode(command);
  const properties: Record<string, string> = instruction;
  const verb = instruction.type.toUpperCase();
  const argumentName = ARGUMENT_NAMES.get(verb);
  const fields = [
    properties.password,
    verb,
    commandId,
    expiresAt,
    argumentName && properties[argumentName],
  ].filter(field => field !== undefined);

  return verb === 'PAIR'
    ? [...fields, pairingKeyField.parse(pairingKey)].join(' ')
    : signFields('command', fields, pairingKey);
}

function parseCommandFields(fields: string[]): PanelCommand | undefined {
  const password = PASSWORD_PATTERN.test(fields[0] ?? '')
    ? fields[0]
    : undefined;
  const [verb = '', commandId, expiresAt, ...argumentFields] = password
    ? fields.slice(1)
    : fields;
  const argumentName = ARGUMENT_NAMES.get(verb);
  if (argumentFields.length !== (argumentName ? 1 : 0)) return undefined;

  const argument = argumentName ? { [argumentName]: argumentFields[0] } : {};
  const instruction = { type: verb.toLowerCase(), password, ...argument };
  return commandCodec.safeParse({ commandId, expiresAt, instruction }).data;
}

/** Decodes a `PAIR`, or a command signed with one of `pairingKeys`. Never throws. */
export function decodeCommand(
  text: string,
  pairingKeys: string[]
): DecodeResult<ReceivedCommand> {
  const fields = splitFields(text);
  const command = parseCommandFields(fields.slice(0, -1));
  if (!command) return { ok: false, reason: 'malformed' };

  const pairingKey =
    command.instruction.type === 'pair'
      ? pairingKeyField.safeParse(fields.at(-1)).data
      : pairingKeys.find(key => hasValidSignature('command', fields, key));
  return pairingKey
    ? { ok: true, message: { ...command, pairingKey } }
    : { ok: false, reason: 'badSignature' };
}

/** Decodes the unsigned `<password> ARM` or `<password> DISARM` of a stored number. */
export function decodeStoredNumberText(
  text: string
): { type: 'arm' | 'disarm'; password: string } | null {
  const [password = '', type, ...extraFields] = splitFields(text.toLowerCase());
  const isValid =
    PASSWORD_PATTERN.test(password) &&
    (type === 'arm' || type === 'disarm') &&
    extraFields.length === 0;
  return isValid ? { type, password } : null;
}
