import { formatTime, type Timestamp } from '../../formatting/time';

/** "Mon 22:41" in `timezone`, or in the phone's timezone without it. */
export function formatWeekdayTime(
  timestamp: Timestamp,
  timezone?: string
): string {
  const weekday = new Date(timestamp).toLocaleDateString('en-GB', {
    weekday: 'short',
    timeZone: timezone,
  });
  return `${weekday} ${formatTime(timestamp, timezone)}`;
}

/** Compares clock readings, since two timezone names can share an offset. */
export function differsFromPhoneTime(
  timestamp: Timestamp,
  timezone: string
): boolean {
  return (
    formatWeekdayTime(timestamp, timezone) !== formatWeekdayTime(timestamp)
  );
}
