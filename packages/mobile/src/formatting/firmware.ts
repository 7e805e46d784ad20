import type { Panel } from '../services/types';

/** A short note when an upgrade is running or available, otherwise null. */
export function formatFirmwareNote(panel: Panel): string | null {
  switch (panel.firmwareStatus) {
    case 'requested':
    case 'downloading':
    case 'installing':
      return 'Upgrading…';
    case 'failed':
      return 'Upgrade failed';
    case 'idle':
    case 'done':
      return panel.firmwareAvailable === null ? null : 'Update ready';
  }
}
