// Dates use the phone's timezone unless a function takes one. Hermes has
// Intl.DateTimeFormat but no Intl.RelativeTimeFormat or Intl.DurationFormat.

import { formatCount } from './text';

/** An ISO 8601 string, or milliseconds since the epoch. */
export type Timestamp = string | number;

const LOCALE = 'en-GB';
export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function countCalendarDays(from: Timestamp, to: Timestamp): number {
  const start = new Date(from).setHours(0, 0, 0, 0);
  const end = new Date(to).setHours(0, 0, 0, 0);
  // Rounding absorbs the 23-hour and 25-hour days of a clock change.
  return Math.round((end - start) / DAY_MS);
}

/**
 * Undefined, which selects the phone's timezone, for a name that is newer than
 * the phone's timezone database, such as Europe/Kyiv. Intl throws for those.
 */
function getSupportedTimezone(timeZone?: string): string | undefined {
  try {
    return (
      timeZone &&
      new Intl.DateTimeFormat(LOCALE, { timeZone }).resolvedOptions().timeZone
    );
  } catch {
    return undefined;
  }
}

/** "22:41" */
export function formatTime(timestamp: Timestamp, timezone?: string): string {
  return new Date(timestamp).toLocaleTimeString(LOCALE, {
    hour: '2-digit',
    minute: '2-digit',
    timeZone: getSupportedTimezone(timezone),
  });
}

/** "11 Jan 2027" */
export function formatDate(timestamp: Timestamp, timezone?: string): string {
  return new Date(timestamp).toLocaleDateString(LOCALE, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    timeZone: getSupportedTimezone(timezone),
  });
}

/** "11 Jan 2027, 22:41" */
export function formatDateTime(
  timestamp: Timestamp,
  timezone?: string
): string {
  return `${formatDate(timestamp, timezone)}, ${formatTime(timestamp, timezone)}`;
}

/** Compares clock readings, since two timezone names can share an offset. */
export function differsFromPhoneTime(
  timestamp: Timestamp,
  timezone: string
): boolean {
  return formatDateTime(timestamp, timezone) !== formatDateTime(timestamp);
}

/** "Today", "Yesterday", "9 Jan", or "9 Jan 2026" in another year. */
export function formatDay(timestamp: Timestamp, now: Timestamp): string {
  const dayCount = countCalendarDays(timestamp, now);
  if (dayCount === 0) {
    return 'Today';
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  const date = new Date(timestamp);
  return date.getFullYear() === new Date(now).getFullYear()
    ? date.toLocaleDateString(LOCALE, { day: 'numeric', month: 'short' })
    : formatDate(timestamp);
}

export function isSameDay(first: Timestamp, second: Timestamp): boolean {
  return countCalendarDays(first, second) === 0;
}

/** For use in a sentence: "22:41", "22:41 yesterday" or "22:41 on 9 Jan". */
export function formatTimestamp(timestamp: Timestamp, now: Timestamp): string {
  const time = formatTime(timestamp);
  switch (countCalendarDays(timestamp, now)) {
    case 0:
      return time;
    case 1:
      return `${time} yesterday`;
    default:
      return `${time} on ${formatDay(timestamp, now)}`;
  }
}

/** "just now", "4 min ago", "3 h ago" or "2 days ago". */
export function formatRelativeTime(
  timestamp: Timestamp,
  now: Timestamp
): string {
  const elapsedMs = new Date(now).getTime() - new Date(timestamp).getTime();
  const minutes = Math.floor(elapsedMs / MINUTE_MS);
  if (minutes < 1) {
    return 'just now';
  }
  if (minutes < 60) {
    return `${minutes} min ago`;
  }
  if (elapsedMs < DAY_MS) {
    return `${Math.floor(minutes / 60)} h ago`;
  }
  return `${formatCount(Math.floor(elapsedMs / DAY_MS), 'day', 'days')} ago`;
}

/** "7 h 20 min", "10 h" or "45 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "1:31" */
export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${padTwoDigits(totalSeconds % 60)}`;
}
