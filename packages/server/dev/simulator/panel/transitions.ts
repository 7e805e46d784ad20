// Runs the transitions that the passage of time causes, in chronological order.
import { delayEnd } from './arming.js';
import { upgradeProgress } from './firmware.js';
import { backupReport } from './power.js';
import { reportRepeat } from './reporting.js';
import { scheduleRun } from './schedules.js';
import { hasPower } from './snapshot.js';
import type { PanelContext, PanelState, TimedTransition } from './state.js';

/**
 * Transitions that are due at the same time run in this order. None may cancel
 * a later one, so `delayEnd` precedes `scheduleRun`.
 */
const TIMED_TRANSITIONS = [
  reportRepeat,
  delayEnd,
  upgradeProgress,
  backupReport,
  scheduleRun,
];

interface Deadline {
  dueAt: number;
  transitions: TimedTransition[];
}

/** A deadline that passed while the battery was empty is due at the restart. */
export function findNextDeadline(state: PanelState): Deadline | null {
  const dueTimes = TIMED_TRANSITIONS.map(transition =>
    Math.max(transition.getDueAt(state) ?? Infinity, state.time)
  );
  const dueAt = Math.min(...dueTimes);
  if (dueAt === Infinity || !hasPower(state, dueAt)) return null;
  return {
    dueAt,
    transitions: TIMED_TRANSITIONS.filter(
      (_transition, index) => dueTimes[index] === dueAt
    ),
  };
}

export function runTransitionsUntil(context: PanelContext, time: number): void {
  const { state } = context;
  let deadline = findNextDeadline(state);
  while (deadline && deadline.dueAt <= time) {
    state.time = deadline.dueAt;
    for (const transition of deadline.transitions) transition.run(context);
    deadline = findNextDeadline(state);
  }
  state.time = Math.max(state.time, time);
}
