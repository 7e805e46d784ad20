// Checks a user's request against the panel's last report, and builds its instruction.
import { ApiError } from '../common/api-error.js';
import type {
  ContactNumber,
  Schedule,
} from '../configuration/configuration.dto.js';
import type { PanelRow } from '../database/schema/index.js';
import { findFirmwareUpgrade, isUpgradeRunning } from '../panels/firmware.js';
import type { Instruction } from '../protocol/index.js';
import type { CommandPayload, CommandRequest } from './commands.dto.js';

export type PanelRequest =
  | CommandRequest
  | { type: 'numbers'; commandText: string; numbers: ContactNumber[] }
  | { type: 'schedules'; commandText: string; schedules: Schedule[] };

interface CommandPlan {
  instruction: Instruction;
  payload: CommandPayload | null;
}

function requireUpgradeVersion(
  panel: PanelRow,
  availableVersion: string | undefined
): string {
  if (panel.state !== 'disarmed')
    throw new ApiError('panelArmed', `The panel's state is ${panel.state}`);
  if (panel.powerSource === 'backup')
    throw new ApiError('onBackupPower', "The panel's power source is backup");
  if (isUpgradeRunning(panel.firmwareStatus) && !panel.isFirmwareStalled)
    throw new ApiError('upgradeInProgress', 'An upgrade is already running');
  const version = findFirmwareUpgrade(panel, availableVersion);
  if (!version)
    throw new ApiError('noFirmwareAvailable', 'No newer firmware is available');
  return version;
}

/** A list is replaced whole, which would erase entries that the server has not seen. */
function requireImport(entryCount: number | null): void {
  if (entryCount !== null) return;
  throw new ApiError(
    'configurationNotImported',
    'The panel has not reported this list yet'
  );
}

export function planCommand(
  request: PanelRequest,
  password: string,
  panel: PanelRow,
  availableFirmwareVersion: string | undefined
): CommandPlan {
  switch (request.type) {
    case 'arm':
    case 'disarm':
      return { instruction: { type: request.type, password }, payload: null };
    case 'firmware': {
      const version = requireUpgradeVersion(panel, availableFirmwareVersion);
      return {
        instruction: { type: 'firmware', password, version },
        payload: { version },
      };
    }
    case 'settings': {
      const { type, payload } = request;
      const { exitDelaySec, entryDelaySec, sirenOn, timezone } = {
        ...panel,
        ...payload,
      };
      const settings = { exitDelaySec, entryDelaySec, sirenOn, timezone };
      return { instruction: { type, password, settings }, payload };
    }
    case 'numbers': {
      requireImport(panel.alarmCallNumberCount);
      const { type, numbers } = request;
      return { instruction: { type, password, numbers }, payload: { numbers } };
    }
    case 'schedules': {
      requireImport(panel.scheduleCount);
      const { type, schedules } = request;
      return {
        instruction: { type, password, schedules },
        payload: { schedules },
      };
    }
  }
}
