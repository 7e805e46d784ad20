// Texts from a panel: `REPORT sequence time snapshot [sections] signature` and
// `REFUSED id error signature`.
import { z } from 'zod';
import {
  commandIdField,
  errorField,
  eventField,
  numbersField,
  replyField,
  schedulesField,
  sequenceField,
  settingsField,
  snapshotField,
  timestampField,
} from './fields.js';
import type {
  DecodeResult,
  PairingRefusal,
  PanelMessage,
  Report,
} from './messages.js';
import { hasValidSignature, signFields, splitFields } from './signature.js';

const reportCodec = z.object({
  kind: z.literal('report'),
  sequence: sequenceField,
  at: timestampField,
  snapshot: snapshotField,
  reply: replyField.nullable(),
  event: eventField.nullable(),
  settings: settingsField.nullable(),
  numbers: numbersField.nullable(),
  schedules: schedulesField.nullable(),
});

const refusalCodec = z.object({
  kind: z.literal('pairingRefusal'),
  commandId: commandIdField,
  error: errorField,
});

const SECTIONS = [
  { name: 'reply', prefix: 'R=' },
  { name: 'event', prefix: 'E=' },
  { name: 'settings', prefix: 'C=' },
  { name: 'numbers', prefix: 'N=' },
  { name: 'schedules', prefix: 'S=' },
] as const;

function formatReportFields(report: Report): string[] {
  const encoded = reportCodec.encode(report);
  const sections = SECTIONS.filter(({ name }) => encoded[name] !== null).map(
    ({ name, prefix }) => `${prefix}${encoded[name]}`
  );
  return [
    'REPORT',
    encoded.sequence,
    encoded.at,
    encoded.snapshot,
    ...sections,
  ];
}

function formatRefusalFields(refusal: PairingRefusal): string[] {
  const { commandId, error } = refusalCodec.encode(refusal);
  return ['REFUSED', commandId, error];
}

/** Ignores unknown sections, so that newer firmware can add some. */
function parseReportFields([
  sequence,
  at,
  snapshot,
  ...sectionFields
]: string[]): Report | undefined {
  const sections = SECTIONS.map(({ name, prefix }) => [
    name,
    sectionFields
      .find(field => field.startsWith(prefix))
      ?.slice(prefix.length) ?? null,
  ]);
  return reportCodec.safeParse({
    kind: 'report',
    sequence,
    at,
    snapshot,
    ...Object.fromEntries(sections),
  }).data;
}

function parseRefusalFields([commandId, error]: string[]):
  PairingRefusal | undefined {
  return refusalCodec.safeParse({ kind: 'pairingRefusal', commandId, error })
    .data;
}

/** Throws a ZodError when a field of `message` is out of range. */
export function encodePanelMessage(
  message: PanelMessage,
  pairingKey: string
): string {
  const fields =
    message.kind === 'report'
      ? formatReportFields(message)
      : formatRefusalFields(message);
  return signFields('report', fields, pairingKey);
}

/** Verifies the signature before it parses any field. Never throws. */
export function decodePanelMessage(
  text: string,
  pairingKey: string
): DecodeResult<PanelMessage> {
  const fields = splitFields(text);
  const [verb, ...bodyFields] = fields.slice(0, -1);
  if (verb !== 'REPORT' && verb !== 'REFUSED')
    return { ok: false, reason: 'malformed' };
  if (!hasValidSignature('report', fields, pairingKey))
    return { ok: false, reason: 'badSignature' };

  const message =
    verb === 'REPORT'
      ? parseReportFields(bodyFields)
      : parseRefusalFields(bodyFields);
  return message ? { ok: true, message } : { ok: false, reason: 'malformed' };
}
