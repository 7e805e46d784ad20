import type { PowerSource } from '../../../src/protocol/index.js';
import { finishUpgrade } from './firmware.js';
import { sendReport } from './reporting.js';
import { getBackupMinutesLeft, getSnapshot, MINUTE_MS } from './snapshot.js';
import {
  createEvent,
  type PanelContext,
  type TimedTransition,
} from './state.js';

const BACKUP_REPORT_INTERVAL_MS = 30 * MINUTE_MS;
const LOW_BACKUP_MINUTES = 60;

/** Mains power restarts a panel whose battery is empty, and recharges it. */
export function switchPowerSource(
  context: PanelContext,
  powerSource: PowerSource
): void {
  const { state } = context;
  if (getSnapshot(state).powerSource === powerSource) return;
  const isOnBackup = powerSource === 'backup';
  state.backupStartedAt = isOnBackup ? state.time : null;
  sendReport(context, {
    event: createEvent(isOnBackup ? 'powerLost' : 'powerRestored'),
  });
  if (isOnBackup) finishUpgrade(context, 'failed');
}

export const backupReport: TimedTransition = {
  getDueAt({ backupStartedAt, time }) {
    if (backupStartedAt === null) return null;
    const reportCount = Math.floor(
      (time - backupStartedAt) / BACKUP_REPORT_INTERVAL_MS
    );
    return backupStartedAt + (reportCount + 1) * BACKUP_REPORT_INTERVAL_MS;
  },
  run(context) {
    const isLow = getBackupMinutesLeft(context.state) === LOW_BACKUP_MINUTES;
    sendReport(context, { event: isLow ? createEvent('lowBackup') : null });
  },
};
