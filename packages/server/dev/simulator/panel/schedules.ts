import { Temporal } from 'temporal-polyfill';
import type { ScheduleEntry } from '../../../src/protocol/index.js';
import { applyArmAction } from './arming.js';
import { sendReport } from './reporting.js';
import {
  createOrigin,
  type PanelState,
  type TimedTransition,
} from './state.js';

const DAYS_PER_WEEK = 7;

interface Occurrence {
  at: number;
  entry: ScheduleEntry;
}

/** A repeated local time maps to its first occurrence, a skipped one to the end of the gap. */
function resolveLocalTime(
  localTime: Temporal.PlainDateTime,
  timezone: string
): number {
  const earlier = localTime.toZonedDateTime(timezone, {
    disambiguation: 'earlier',
  });
  const isSkipped = !earlier.toPlainDateTime().equals(localTime);
  const gapEnd = isSkipped ? earlier.getTimeZoneTransition('next') : null;
  return (gapEnd ?? earlier).epochMilliseconds;
}

/** Returns the occurrences later than `after` on the first day that has one, in order. */
function findNextOccurrences(state: PanelState, after: number): Occurrence[] {
  const entries = state.schedules
    .filter(entry => entry.enabled)
    .sort((left, right) => left.time.localeCompare(right.time));
  if (entries.length === 0) return [];

  const { timezone } = state.settings;
  const today = Temporal.Instant.fromEpochMilliseconds(after)
    .toZonedDateTimeISO(timezone)
    .toPlainDate();
  for (let days = 0; days <= DAYS_PER_WEEK; days++) {
    const date = today.add({ days });
    const occurrences = entries
      .filter(entry => entry.days.includes(date.dayOfWeek))
      .map(entry => ({
        at: resolveLocalTime(date.toPlainDateTime(entry.time), timezone),
        entry,
      }))
      .filter(({ at }) => at > after);
    if (occurrences.length > 0) return occurrences;
  }
  return [];
}

export const scheduleRun: TimedTransition = {
  getDueAt: state => findNextOccurrences(state, state.time)[0]?.at ?? null,
  run(context) {
    const { state } = context;
    for (const { at, entry } of findNextOccurrences(state, state.time - 1)) {
      if (at !== state.time) return;
      const origin = createOrigin('schedule');
      const event = applyArmAction(state, entry.action, origin);
      if (event) sendReport(context, { event });
    }
  },
};
