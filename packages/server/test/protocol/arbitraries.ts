// fast-check generators of every valid protocol message.
import fc from 'fast-check';
import {
  EVENT_SOURCES,
  FIRMWARE_STATUSES,
  FIRMWARE_VERSION_PATTERN,
  MAX_BACKUP_MINUTES,
  MAX_DELAY_SEC,
  MAX_SCHEDULE_COUNT,
  MAX_SEQUENCE,
  MAX_ZONE,
  PAIRING_KEY_BYTES,
  PANEL_ERRORS,
  PANEL_EVENT_TYPES,
  PANEL_STATES,
  PASSWORD_PATTERN,
  PHONE_NUMBER_PATTERN,
  POWER_SOURCES,
  RETAINED_REPORT_COUNT,
  SLOT_COUNT,
  TIMEZONE_PATTERN,
  type Instruction,
  type PanelCommand,
  type PanelMessage,
  type Report,
} from '../../src/protocol/index.js';

fc.configureGlobal({ seed: 868, numRuns: 300 });

const commandId = fc.uuid();
const password = fc.stringMatching(PASSWORD_PATTERN);
const timezone = fc.stringMatching(TIMEZONE_PATTERN, { size: 'max' });
const version = fc.stringMatching(FIRMWARE_VERSION_PATTERN);
const phoneNumber = fc.stringMatching(PHONE_NUMBER_PATTERN, { size: 'max' });
const sequence = fc.integer({ min: 1, max: MAX_SEQUENCE });
const error = fc.constantFrom(...PANEL_ERRORS);
const timestamp = fc
  .integer({ min: 0, max: 9_999_999_999 })
  .map(seconds => new Date(seconds * 1000));

const settings = fc.record({
  exitDelaySec: fc.nat(MAX_DELAY_SEC),
  entryDelaySec: fc.nat(MAX_DELAY_SEC),
  sirenOn: fc.boolean(),
  timezone,
});

const numbers = fc.array(
  fc.record({
    kind: fc.constantFrom('alarmCall', 'sms'),
    slot: fc.integer({ min: 1, max: SLOT_COUNT }),
    number: phoneNumber,
  }),
  { maxLength: 2 * SLOT_COUNT }
);

const schedules = fc.array(
  fc.record({
    days: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    time: fc.stringMatching(/^([01]\d|2[0-3]):[0-5]\d$/),
    action: fc.constantFrom('arm', 'disarm'),
    enabled: fc.boolean(),
  }),
  { maxLength: MAX_SCHEDULE_COUNT, size: 'max' }
);

const instruction: fc.Arbitrary<Instruction> = fc.oneof(
  fc.record({ type: fc.constant('pair'), password, timezone }),
  fc.record({ type: fc.constantFrom('arm', 'disarm'), password }),
  fc.record({ type: fc.constant('settings'), password, settings }),
  fc.record({ type: fc.constant('numbers'), password, numbers }),
  fc.record({ type: fc.constant('schedules'), password, schedules }),
  fc.record({ type: fc.constant('firmware'), password, version }),
  fc.record({
    type: fc.constant('status'),
    includeConfiguration: fc.boolean(),
  }),
  fc.record({
    type: fc.constant('resend'),
    sequences: fc.array(sequence, { maxLength: RETAINED_REPORT_COUNT }),
  }),
  fc.record({ type: fc.constant('unpair') })
);

const report: fc.Arbitrary<Report> = fc.record({
  kind: fc.constant('report'),
  sequence,
  at: timestamp,
  snapshot: fc.record({
    state: fc.constantFrom(...PANEL_STATES),
    delayEndsAt: fc.option(timestamp),
    powerSource: fc.constantFrom(...POWER_SOURCES),
    backupMinutesLeft: fc.option(fc.nat(MAX_BACKUP_MINUTES)),
    firmwareVersion: version,
    firmwareStatus: fc.constantFrom(...FIRMWARE_STATUSES),
  }),
  reply: fc.option(fc.record({ commandId, error: fc.option(error) })),
  event: fc.option(
    fc.record({
      type: fc.constantFrom(...PANEL_EVENT_TYPES),
      zone: fc.option(fc.integer({ min: 1, max: MAX_ZONE })),
      source: fc.constantFrom(...EVENT_SOURCES),
      commandId: fc.option(commandId),
      callerNumber: fc.option(phoneNumber),
    })
  ),
  settings: fc.option(settings),
  numbers: fc.option(numbers),
  schedules: fc.option(schedules),
});

export const anyKey = fc
  .uint8Array({ minLength: PAIRING_KEY_BYTES, maxLength: PAIRING_KEY_BYTES })
  .map(bytes => Buffer.from(bytes).toString('base64url'));

export const anyCommand: fc.Arbitrary<PanelCommand> = fc.record({
  commandId,
  expiresAt: timestamp,
  instruction,
});

export const anySignedCommand = anyCommand.filter(
  command => command.instruction.type !== 'pair'
);

export const anyPanelMessage: fc.Arbitrary<PanelMessage> = fc.oneof(
  { weight: 5, arbitrary: report },
  {
    weight: 1,
    arbitrary: fc.record({
      kind: fc.constant('pairingRefusal'),
      commandId,
      error,
    }),
  }
);

export const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'0123456789,=-+ ACEMNRST') })
);

/** A function that replaces up to 3 characters of a text with arbitrary ones. */
export const anyMutation = fc
  .tuple(fc.nat(), fc.nat(3), anyText)
  .map(([offset, deleteCount, insertion]) => (text: string) => {
    const index = offset % text.length;
    return text.slice(0, index) + insertion + text.slice(index + deleteCount);
  });
