import type { ScheduleEntry } from '../services/types';

/** Indexed by ISO weekday minus one. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

/** Returns a message when an enabled entry does the opposite at the same time. */
export function findScheduleConflict(
  entry: ScheduleEntry,
  otherEntries: ScheduleEntry[]
): string | null {
  const conflictingDay = otherEntries
    .filter(
      other =>
        entry.enabled &&
        other.enabled &&
        other.time === entry.time &&
        other.action !== entry.action
    )
    .flatMap(other => other.days)
    .find(day => entry.days.includes(day));
  if (conflictingDay === undefined) {
    return null;
  }
  const otherAction = entry.action === 'arm' ? 'disarms' : 'arms';
  return `Another entry ${otherAction} the panel on ${WEEKDAY_NAMES[conflictingDay - 1]} at ${entry.time}.`;
}

/** One form for equal schedules: no ids, days ascending, entries by time. */
export function normalizeSchedule(entries: ScheduleEntry[]): ScheduleEntry[] {
  return entries
    .map(({ time, action, days, enabled }) => ({
      time,
      action,
      days: [...days].sort((first, second) => first - second),
      enabled,
    }))
    .sort((first, second) =>
      JSON.stringify(first).localeCompare(JSON.stringify(second))
    );
}
