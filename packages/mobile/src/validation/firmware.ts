import type { CommandError, Panel } from '../services/types';

export function isUpgradeRunning({ firmwareStatus }: Panel): boolean {
  return ['requested', 'downloading', 'installing'].includes(firmwareStatus);
}

export function findUpgradeError(panel: Panel): CommandError | null {
  if (isUpgradeRunning(panel)) {
    return 'upgradeInProgress';
  }
  if (panel.state !== 'disarmed') {
    return 'panelArmed';
  }
  return panel.powerSource === 'backup' ? 'onBackupPower' : null;
}
