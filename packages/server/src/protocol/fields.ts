// The text form of each field of a command or report.
import { z } from 'zod';
import {
  createEnumCodec,
  createIntegerCodec,
  createListCodec,
  createNullableCodec,
  createPatternCodec,
  createRecordCodec,
} from './codecs.js';
import {
  FIRMWARE_VERSION_PATTERN,
  MAX_BACKUP_MINUTES,
  MAX_DELAY_SEC,
  MAX_SCHEDULE_COUNT,
  MAX_SEQUENCE,
  MAX_ZONE,
  PASSWORD_PATTERN,
  PHONE_NUMBER_PATTERN,
  RETAINED_REPORT_COUNT,
  SLOT_COUNT,
  TIMEZONE_PATTERN,
  type EventSource,
  type FirmwareStatus,
  type PanelError,
  type PanelEvent,
  type PanelEventType,
  type PanelSettings,
  type PowerSource,
  type Report,
  type ReportedState,
  type ScheduleEntry,
  type Snapshot,
  type StoredNumber,
} from './messages.js';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** 16 bytes in base64url, without padding. */
const base64Schema = z.string().regex(/^[\w-]{22}$/);
const phoneNumberField = z.string().regex(PHONE_NUMBER_PATTERN);

export const pairingKeyField = base64Schema;
export const passwordField = z.string().regex(PASSWORD_PATTERN);
export const timezoneField = z.string().regex(TIMEZONE_PATTERN);
export const versionField = z.string().regex(FIRMWARE_VERSION_PATTERN);
export const booleanField = z.stringbool({ truthy: ['1'], falsy: ['0'] });
export const sequenceField = createIntegerCodec(1, MAX_SEQUENCE);
export const sequencesField = createListCodec(
  sequenceField,
  RETAINED_REPORT_COUNT
);

export const commandIdField = z.codec(base64Schema, z.guid(), {
  decode: text =>
    Buffer.from(text, 'base64url')
      .toString('hex')
      .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  encode: uuid =>
    Buffer.from(uuid.replaceAll('-', ''), 'hex').toString('base64url'),
});

export const timestampField = z.codec(
  z.string().regex(/^\d{1,10}$/),
  z.date(),
  {
    decode: seconds => new Date(Number(seconds) * 1000),
    encode: date => String(Math.floor(date.getTime() / 1000)),
  }
);

export const errorField = createEnumCodec<PanelError>({
  wrongPassword: 'WP',
  notInPairingMode: 'NP',
  expired: 'EX',
  panelArmed: 'PA',
  onBackupPower: 'BP',
  upgradeInProgress: 'UP',
});

export const replyField = createRecordCodec<NonNullable<Report['reply']>>({
  commandId: commandIdField,
  error: createNullableCodec(errorField),
});

export const snapshotField = createRecordCodec<Snapshot>({
  state: createEnumCodec<ReportedState>({
    disarmed: 'DI',
    exitDelay: 'EX',
    armed: 'AR',
    entryDelay: 'EN',
    alarm: 'AL',
  }),
  delayEndsAt: createNullableCodec(timestampField),
  powerSource: createEnumCodec<PowerSource>({ mains: 'M', backup: 'B' }),
  backupMinutesLeft: createNullableCodec(
    createIntegerCodec(0, MAX_BACKUP_MINUTES)
  ),
  firmwareVersion: versionField,
  firmwareStatus: createEnumCodec<FirmwareStatus>({
    idle: 'ID',
    requested: 'RQ',
    downloading: 'DL',
    installing: 'IN',
    done: 'OK',
    failed: 'FA',
  }),
});

export const eventField = createRecordCodec<PanelEvent>({
  type: createEnumCodec<PanelEventType>({
    intrusion: 'IN',
    armed: 'AR',
    disarmed: 'DI',
    exitStarted: 'EX',
    entryStarted: 'EN',
    powerLost: 'PL',
    powerRestored: 'PR',
    lowBackup: 'LB',
    tamper: 'TA',
    firmware: 'FW',
  }),
  zone: createNullableCodec(createIntegerCodec(1, MAX_ZONE)),
  source: createEnumCodec<EventSource>({
    app: 'A',
    keypad: 'K',
    rfid: 'R',
    call: 'C',
    sms: 'T',
    schedule: 'S',
    panel: 'P',
  }),
  commandId: createNullableCodec(commandIdField),
  callerNumber: createNullableCodec(phoneNumberField),
});

export const settingsField = createRecordCodec<PanelSettings>({
  exitDelaySec: createIntegerCodec(0, MAX_DELAY_SEC),
  entryDelaySec: createIntegerCodec(0, MAX_DELAY_SEC),
  sirenOn: booleanField,
  timezone: timezoneField,
});

export const numbersField = createListCodec(
  createPatternCodec<StoredNumber>(
    {
      kind: createEnumCodec({ alarmCall: 'C', sms: 'T' }),
      slot: createIntegerCodec(1, SLOT_COUNT),
      number: phoneNumberField,
    },
    /^(.)(.)(.+)$/
  ),
  2 * SLOT_COUNT
);

function getWeekdayBit(day: number): number {
  return 1 << (day - 1);
}

const daysField = z.codec(
  z.string().regex(/^[0-7][0-9A-F]$/),
  z.array(z.int().min(1).max(7)).min(1),
  {
    decode: mask =>
      ISO_WEEKDAYS.filter(day => parseInt(mask, 16) & getWeekdayBit(day)),
    encode: days =>
      days
        .reduce((mask, day) => mask | getWeekdayBit(day), 0)
        .toString(16)
        .toUpperCase()
        .padStart(2, '0'),
  }
);

const timeOfDayField = z.codec(z.string(), z.iso.time({ precision: -1 }), {
  decode: digits => `${digits.slice(0, 2)}:${digits.slice(2)}`,
  encode: time => time.replace(':', ''),
});

export const schedulesField = createListCodec(
  createPatternCodec<ScheduleEntry>(
    {
      days: daysField,
      time: timeOfDayField,
      action: createEnumCodec({ arm: 'A', disarm: 'D' }),
      enabled: booleanField,
    },
    /^(..)(....)(.)(.)$/
  ),
  MAX_SCHEDULE_COUNT
);
