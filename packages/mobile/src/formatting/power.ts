import type { LucideIcon } from 'lucide-react-native';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Plug from 'lucide-react-native/icons/plug';
import type { Panel } from '../services/types';
import { formatCount, joinDetails } from './text';
import { formatMinutes } from './time';

export const POWER_ICONS: Record<Panel['powerSource'], LucideIcon> = {
  mains: Plug,
  backup: BatteryMedium,
};

/** "7 h 20 min left", or null when the panel has reported no estimate. */
export function formatBackupLeft({ backupMinutesLeft }: Panel): string | null {
  return backupMinutesLeft === null
    ? null
    : `${formatMinutes(backupMinutesLeft)} left`;
}

/** "Mains power" or "Backup · 7 h 20 min left". */
export function formatPowerSource(panel: Panel): string {
  return panel.powerSource === 'mains'
    ? 'Mains power'
    : joinDetails(['Backup', formatBackupLeft(panel)]);
}

/** "Power cut. 440 minutes of backup left." */
export function formatPowerCut({ backupMinutesLeft }: Panel): string {
  return backupMinutesLeft === null
    ? 'Power cut. The panel is on its backup battery.'
    : `Power cut. ${formatCount(backupMinutesLeft, 'minute', 'minutes')} of backup left.`;
}
