// What a simulated panel keeps in non-volatile memory. It is plain JSON, and
// times are epoch milliseconds. There are no timers: each deadline is derived
// from this state, so a deadline cannot outlive its cause.
import type {
  FirmwareStatus,
  PanelEvent,
  PanelSettings,
  ReportedState,
  ScheduleEntry,
  StoredNumber,
} from '../../../src/protocol/index.js';

export const DEFAULT_MASTER_CODE = '1234';
export const FACTORY_FIRMWARE_VERSION = '1.4.2';

const FACTORY_SETTINGS: PanelSettings = {
  exitDelaySec: 30,
  entryDelaySec: 15,
  sirenOn: true,
  timezone: 'UTC',
};

export interface TextMessage {
  from: string;
  to: string;
  text: string;
}

/** Who or what caused an event. */
export type Origin = Pick<PanelEvent, 'source' | 'commandId' | 'callerNumber'>;

export interface Pairing {
  key: string;
  relayNumber: string;
  lastSequence: number;
  retainedReports: { sequence: number; text: string }[];
  pendingRepeats: { dueAt: number; text: string }[];
}

export interface PanelState {
  simNumber: string;
  password: string;
  masterCode: string;
  /** The time up to which every transition has run. */
  time: number;
  settings: PanelSettings;
  numbers: StoredNumber[];
  schedules: ScheduleEntry[];
  armState: ReportedState;
  /** Set in `exitDelay` and `entryDelay`, with the event that ends the delay. */
  delay: { endsAt: number; event: PanelEvent } | null;
  backupStartedAt: number | null;
  firmwareVersion: string;
  firmwareStatus: FirmwareStatus;
  upgrade: { startedAt: number; version: string; origin: Origin } | null;
  failsUpgrades: boolean;
  pairing: Pairing | null;
  provisionalPairing: Pairing | null;
  pairingModeEndsAt: number | null;
  receivedCommands: { commandId: string; expiresAt: number }[];
}

/** What a transition reads and changes. Its time is `state.time`. */
export interface PanelContext {
  state: PanelState;
  sendText(to: string, text: string): void;
}

/** A transition that the passage of time causes. */
export interface TimedTransition {
  getDueAt(state: PanelState): number | null;
  run(context: PanelContext): void;
}

export interface PanelOptions {
  simNumber: string;
  password: string;
  masterCode?: string;
  firmwareVersion?: string;
  settings?: Partial<PanelSettings>;
  numbers?: StoredNumber[];
  schedules?: ScheduleEntry[];
}

/** Returns the state of an unpaired, disarmed panel on mains power. */
export function createPanelState(
  options: PanelOptions,
  time: Date
): PanelState {
  return {
    simNumber: options.simNumber,
    password: options.password,
    masterCode: options.masterCode ?? DEFAULT_MASTER_CODE,
    time: time.getTime(),
    settings: { ...FACTORY_SETTINGS, ...options.settings },
    numbers: options.numbers ?? [],
    schedules: options.schedules ?? [],
    armState: 'disarmed',
    delay: null,
    backupStartedAt: null,
    firmwareVersion: options.firmwareVersion ?? FACTORY_FIRMWARE_VERSION,
    firmwareStatus: 'idle',
    upgrade: null,
    failsUpgrades: false,
    pairing: null,
    provisionalPairing: null,
    pairingModeEndsAt: null,
    receivedCommands: [],
  };
}

export function createOrigin(
  source: Origin['source'],
  details: Partial<Origin> = {}
): Origin {
  return { source, commandId: null, callerNumber: null, ...details };
}

export function createEvent(
  type: PanelEvent['type'],
  origin: Origin = createOrigin('panel'),
  zone: number | null = null
): PanelEvent {
  return { type, zone, ...origin };
}
