import type { LucideIcon } from 'lucide-react-native';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Plug from 'lucide-react-native/icons/plug';
import type { Panel } from '../services/types';
import { formatCount, joinDetails } from './text';
import { formatMinutes, MINUTE_MS } from './time';

export const POWER_ICONS: Record<Panel['powerSource'], LucideIcon> = {
  mains: Plug,
  backup: BatteryMedium,
};

/** A panel with an empty battery sends nothing, so its last estimate remains. */
function isEstimateOutdated(panel: Panel, now: number): boolean {
  const elapsedMinutes = (now - Date.parse(panel.lastSeenAt)) / MINUTE_MS;
  return (
    panel.state === 'unknown' ||
    elapsedMinutes > (panel.backupMinutesLeft ?? Infinity)
  );
}

/** "7 h 20 min left", or null when the panel has reported no estimate. */
export function formatBackupLeft(panel: Panel, now: number): string | null {
  if (isEstimateOutdated(panel, now)) {
    return 'May be flat';
  }
  return panel.backupMinutesLeft === null
    ? null
    : `${formatMinutes(panel.backupMinutesLeft)} left`;
}

/** "Mains power" or "Backup · 7 h 20 min left". */
export function formatPowerSource(panel: Panel, now: number): string {
  return panel.powerSource === 'mains'
    ? 'Mains power'
    : joinDetails(['Backup', formatBackupLeft(panel, now)]);
}

/** "Power cut. 440 minutes of backup left." */
export function formatPowerCut(panel: Panel, now: number): string {
  if (isEstimateOutdated(panel, now)) {
    return 'Power cut. The battery may be flat, which leaves the site unprotected until the power is back.';
  }
  const { backupMinutesLeft } = panel;
  return backupMinutesLeft === null
    ? 'Power cut. The panel is on its backup battery.'
    : `Power cut. ${formatCount(backupMinutesLeft, 'minute', 'minutes')} of backup left.`;
}
