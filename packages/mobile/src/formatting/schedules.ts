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

/** "Arm · Weekdays" or "Disarm · Sat, Sun". `days` must be ascending. */
export function formatScheduleEntry({ action, days }: ScheduleEntry): string {
  const dayText =
    NAMED_DAY_SETS[days.join()] ??
    days.map(day => WEEKDAY_NAMES[day - 1]?.slice(0, 3)).join(', ');
  return `${SCHEDULE_ACTIONS[action].label} · ${dayText}`;
}
