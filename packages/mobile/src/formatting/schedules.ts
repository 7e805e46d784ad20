import type { ScheduleEntry } from '../services/types';
import { WEEKDAY_NAMES } from '../validation/schedules';

const NAMED_DAY_SETS: Record<string, string> = {
  '1,2,3,4,5,6,7': 'Every day',
  '1,2,3,4,5': 'Weekdays',
};

export const SCHEDULE_ACTIONS = {
  arm: { value: 'arm', label: 'Arm' },
  disarm: { value: 'disarm', label: 'Disarm' },
} as const;

const MIN_RANGE_LENGTH = 3;

function formatDays(days: number[]): string {
  const names = days.map(day => WEEKDAY_NAMES[day - 1]?.slice(0, 3));
  const isRange =
    days.length >= MIN_RANGE_LENGTH &&
    Math.max(...days) - Math.min(...days) === days.length - 1;
  return (
    NAMED_DAY_SETS[days.join()] ??
    (isRange ? `${names[0]} to ${names.at(-1)}` : names.join(', '))
  );
}

/** "Arm · Mon to Sat" or "Disarm · Sat, Sun". `days` must be ascending. */
export function formatScheduleEntry({ action, days }: ScheduleEntry): string {
  return `${SCHEDULE_ACTIONS[action].label} · ${formatDays(days)}`;
}
