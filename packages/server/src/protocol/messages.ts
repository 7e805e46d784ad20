// The messages that the server and a panel exchange. docs/panel-protocol.md
// describes their text form.

export const PANEL_STATES = [
  'disarmed',
  'exitDelay',
  'armed',
  'entryDelay',
  'alarm',
] as const;
export const POWER_SOURCES = ['mains', 'backup'] as const;
export const FIRMWARE_STATUSES = [
  'idle',
  'requested',
  'downloading',
  'installing',
  'done',
  'failed',
] as const;
export const PANEL_EVENT_TYPES = [
  'intrusion',
  'armed',
  'disarmed',
  'exitStarted',
  'entryStarted',
  'powerLost',
  'powerRestored',
  'lowBackup',
  'tamper',
  'firmware',
] as const;
export const EVENT_SOURCES = [
  'app',
  'keypad',
  'rfid',
  'call',
  'sms',
  'schedule',
  'panel',
] as const;
export const PANEL_ERRORS = [
  'wrongPassword',
  'notInPairingMode',
  'expired',
  'panelArmed',
  'onBackupPower',
  'upgradeInProgress',
] as const;

export type ReportedState = (typeof PANEL_STATES)[number];
export type PowerSource = (typeof POWER_SOURCES)[number];
export type FirmwareStatus = (typeof FIRMWARE_STATUSES)[number];
export type PanelEventType = (typeof PANEL_EVENT_TYPES)[number];
export type EventSource = (typeof EVENT_SOURCES)[number];
export type PanelError = (typeof PANEL_ERRORS)[number];

export const RETAINED_REPORT_COUNT = 20;
export const MAX_SCHEDULE_COUNT = 20;
export const SLOT_COUNT = 5;
export const MAX_ZONE = 99;
export const MAX_DELAY_SEC = 255;
export const MAX_BACKUP_MINUTES = 600;
export const MAX_SEQUENCE = 2 ** 31 - 1;
export const PAIRING_KEY_BYTES = 16;
export const FIRMWARE_VERSION_PATTERN = /^\d{1,3}\.\d{1,3}\.\d{1,3}$/;
export const PASSWORD_PATTERN = /^\d{4,6}$/;
export const TIMEZONE_PATTERN = /^[\w+/:-]{1,40}$/;
// Some national numbering plans exceed the 15 digits of E.164.
export const PHONE_NUMBER_PATTERN = /^\+[1-9]\d{1,18}$/;

export interface PanelSettings {
  exitDelaySec: number;
  entryDelaySec: number;
  sirenOn: boolean;
  timezone: string;
}

export interface StoredNumber {
  kind: 'alarmCall' | 'sms';
  slot: number;
  number: string;
}

export interface ScheduleEntry {
  /** ISO weekdays, 1 for Monday. Decoded in ascending order. */
  days: number[];
  /** `HH:mm` in the panel's timezone. */
  time: string;
  action: 'arm' | 'disarm';
  enabled: boolean;
}

export type Instruction =
  | { type: 'pair'; password: string; timezone: string }
  | { type: 'arm' | 'disarm'; password: string }
  | { type: 'settings'; password: string; settings: PanelSettings }
  | { type: 'numbers'; password: string; numbers: StoredNumber[] }
  | { type: 'schedules'; password: string; schedules: ScheduleEntry[] }
  | { type: 'firmware'; password: string; version: string }
  | { type: 'status'; includeConfiguration: boolean }
  | { type: 'resend'; sequences: number[] }
  | { type: 'unpair' };

export interface PanelCommand {
  commandId: string;
  expiresAt: Date;
  instruction: Instruction;
}

export interface Snapshot {
  state: ReportedState;
  delayEndsAt: Date | null;
  powerSource: PowerSource;
  backupMinutesLeft: number | null;
  firmwareVersion: string;
  firmwareStatus: FirmwareStatus;
}

export interface PanelEvent {
  type: PanelEventType;
  zone: number | null;
  source: EventSource;
  /** Set only when `source` is `app`. */
  commandId: string | null;
  /** Set only when `source` is `call` or `sms`. */
  callerNumber: string | null;
}

export interface Report {
  kind: 'report';
  sequence: number;
  at: Date;
  snapshot: Snapshot;
  reply: { commandId: string; error: PanelError | null } | null;
  event: PanelEvent | null;
  settings: PanelSettings | null;
  numbers: StoredNumber[] | null;
  schedules: ScheduleEntry[] | null;
}

/** Has no snapshot, because its recipient is not authorised to read one. */
export interface PairingRefusal {
  kind: 'pairingRefusal';
  commandId: string;
  error: PanelError;
}

export type PanelMessage = Report | PairingRefusal;

export type DecodeResult<Message> =
  | { ok: true; message: Message }
  | { ok: false; reason: 'malformed' | 'badSignature' };
