import type {
  FirmwareStatus,
  PanelError,
} from '../../../src/protocol/index.js';
import { sendReport } from './reporting.js';
import {
  createEvent,
  type Origin,
  type PanelContext,
  type PanelState,
  type TimedTransition,
} from './state.js';

/** When each status ends, relative to the start of the upgrade. */
const STATUS_END_OFFSETS_MS: Partial<Record<FirmwareStatus, number>> = {
  requested: 5_000,
  downloading: 25_000,
  installing: 45_000,
};

/** Returns the reason for a refusal, or null when the upgrade started. */
export function startUpgrade(
  state: PanelState,
  version: string,
  origin: Origin
): PanelError | null {
  if (state.upgrade) return 'upgradeInProgress';
  if (state.armState !== 'disarmed') return 'panelArmed';
  if (state.backupStartedAt !== null) return 'onBackupPower';
  state.upgrade = { startedAt: state.time, version, origin };
  state.firmwareStatus = 'requested';
  return null;
}

/** Does nothing when no upgrade is running. */
export function finishUpgrade(
  context: PanelContext,
  status: 'done' | 'failed'
): void {
  const { state } = context;
  const { upgrade } = state;
  if (!upgrade) return;
  if (status === 'done') state.firmwareVersion = upgrade.version;
  state.firmwareStatus = status;
  state.upgrade = null;
  sendReport(context, {
    event: status === 'done' ? createEvent('firmware', upgrade.origin) : null,
  });
}

export const upgradeProgress: TimedTransition = {
  getDueAt({ upgrade, firmwareStatus }) {
    const offsetMs = STATUS_END_OFFSETS_MS[firmwareStatus];
    return upgrade && offsetMs ? upgrade.startedAt + offsetMs : null;
  },
  run(context) {
    const { state } = context;
    if (state.firmwareStatus === 'installing') {
      finishUpgrade(context, state.failsUpgrades ? 'failed' : 'done');
      return;
    }
    state.firmwareStatus =
      state.firmwareStatus === 'requested' ? 'downloading' : 'installing';
    sendReport(context);
  },
};
