import type { PanelRow } from '../database/schema/index.js';
import type { FirmwareStatus } from '../protocol/index.js';

const versionCollator = new Intl.Collator('en', { numeric: true });

/** Returns `availableVersion` if it is newer than the panel's firmware. */
export function findFirmwareUpgrade(
  panel: PanelRow,
  availableVersion: string | undefined
): string | null {
  return availableVersion &&
    versionCollator.compare(availableVersion, panel.firmwareVersion) > 0
    ? availableVersion
    : null;
}

export function isUpgradeRunning(status: FirmwareStatus): boolean {
  return ['requested', 'downloading', 'installing'].includes(status);
}
