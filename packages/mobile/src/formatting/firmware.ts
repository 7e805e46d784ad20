import type { Panel } from '../services/types';
import { isUpgradeRunning } from '../validation/firmware';

/** A short note when an upgrade is running or available, otherwise null. */
export function formatFirmwareNote(panel: Panel): string | null {
  if (isUpgradeRunning(panel)) {
    return 'Upgrading…';
  }
  if (panel.firmwareAvailable === null) {
    return null;
  }
  return panel.firmwareStatus === 'failed' ? 'Upgrade failed' : 'Update ready';
}
