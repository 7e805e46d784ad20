// When a panel is polled next, and when its silence or a stalled upgrade counts as a failure.
import { addSeconds, SECONDS_PER_MINUTE } from '../clock/clock.js';
import type { PanelRow } from '../database/schema/index.js';
import { isUpgradeRunning } from '../panels/firmware.js';
import type { PanelChanges } from '../panels/panel-writer.js';
import type { FirmwareStatus } from '../protocol/index.js';

const POLL_TIMEOUT_SEC = 10 * SECONDS_PER_MINUTE;
const DELAY_REPORT_TIMEOUT_SEC = 30;
const IMPORT_RETRY_DELAY_SEC = 2 * SECONDS_PER_MINUTE;
const IMPORT_RETRY_PERIOD_SEC = 30 * SECONDS_PER_MINUTE;
const UPGRADE_PROGRESS_TIMEOUT_SEC = 30 * SECONDS_PER_MINUTE;

export function isImportPending(panel: PanelRow): boolean {
  return panel.alarmCallNumberCount === null || panel.scheduleCount === null;
}

export function getNextPollTime(
  panel: PanelRow,
  now: Date,
  pollIntervalMin: number
): Date {
  const delaysSec = [pollIntervalMin * SECONDS_PER_MINUTE];
  if (panel.delayEndsAt) {
    const remainingSec = (panel.delayEndsAt.getTime() - now.getTime()) / 1000;
    delaysSec.push(Math.max(remainingSec, 0) + DELAY_REPORT_TIMEOUT_SEC);
  }
  const importRetryEnd = addSeconds(panel.pairedAt, IMPORT_RETRY_PERIOD_SEC);
  if (isImportPending(panel) && now < importRetryEnd)
    delaysSec.push(IMPORT_RETRY_DELAY_SEC);
  return addSeconds(now, Math.min(...delaysSec));
}

/** Keeps the deadline of an earlier unanswered poll. An unknown panel needs none. */
export function getPollDeadline(panel: PanelRow, now: Date): Date | null {
  if (panel.state === 'unknown') return null;
  return panel.pollDeadlineAt ?? addSeconds(now, POLL_TIMEOUT_SEC);
}

/** Restarts the progress timeout of an upgrade that has reached `status`. */
export function getUpgradeProgress(
  status: FirmwareStatus,
  now: Date
): PanelChanges {
  return {
    isFirmwareStalled: false,
    firmwareDeadlineAt: isUpgradeRunning(status)
      ? addSeconds(now, UPGRADE_PROGRESS_TIMEOUT_SEC)
      : null,
  };
}
