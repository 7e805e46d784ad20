// The status that is derived from a panel's stored state.
import {
  MAX_BACKUP_MINUTES,
  type Snapshot,
} from '../../../src/protocol/index.js';
import type { PanelState } from './state.js';

export const MINUTE_MS = 60_000;

export function getBackupMinutesLeft(state: PanelState): number | null {
  if (state.backupStartedAt === null) return null;
  const elapsedMinutes = (state.time - state.backupStartedAt) / MINUTE_MS;
  return Math.max(0, Math.ceil(MAX_BACKUP_MINUTES - elapsedMinutes));
}

/** Returns false when the backup battery is empty at `time`. */
export function hasPower(state: PanelState, time = state.time): boolean {
  return getBackupMinutesLeft({ ...state, time }) !== 0;
}

export function isInPairingMode(state: PanelState): boolean {
  return (
    state.pairingModeEndsAt !== null && state.time < state.pairingModeEndsAt
  );
}

export function getSnapshot(state: PanelState): Snapshot {
  return {
    state: state.armState,
    delayEndsAt: state.delay && new Date(state.delay.endsAt),
    powerSource: state.backupStartedAt === null ? 'mains' : 'backup',
    backupMinutesLeft: getBackupMinutesLeft(state),
    firmwareVersion: state.firmwareVersion,
    firmwareStatus: state.firmwareStatus,
  };
}
