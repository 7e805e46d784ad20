// Numbers, signs, retains and repeats a panel's reports.
import {
  encodePanelMessage,
  RETAINED_REPORT_COUNT,
  type PanelEventType,
  type Report,
} from '../../../src/protocol/index.js';
import { getSnapshot } from './snapshot.js';
import type {
  Pairing,
  PanelContext,
  PanelState,
  TimedTransition,
} from './state.js';

const REPEATED_EVENT_TYPES: PanelEventType[] = ['intrusion', 'tamper'];
const REPEAT_OFFSETS_MS = [20_000, 40_000];

export type ReportSections = Partial<
  Pick<Report, 'reply' | 'event' | 'settings' | 'numbers' | 'schedules'>
>;

function getPairings(state: PanelState): Pairing[] {
  return [state.pairing, state.provisionalPairing].filter(
    pairing => pairing !== null
  );
}

export function sendReportTo(
  context: PanelContext,
  pairing: Pairing,
  sections: ReportSections
): void {
  const { state } = context;
  const sequence = ++pairing.lastSequence;
  const report: Report = {
    kind: 'report',
    sequence,
    at: new Date(state.time),
    snapshot: getSnapshot(state),
    reply: null,
    event: null,
    settings: null,
    numbers: null,
    schedules: null,
    ...sections,
  };
  const text = encodePanelMessage(report, pairing.key);

  pairing.retainedReports = [
    ...pairing.retainedReports,
    { sequence, text },
  ].slice(-RETAINED_REPORT_COUNT);
  if (report.event && REPEATED_EVENT_TYPES.includes(report.event.type)) {
    for (const offsetMs of REPEAT_OFFSETS_MS)
      pairing.pendingRepeats.push({ dueAt: state.time + offsetMs, text });
  }
  context.sendText(pairing.relayNumber, text);
}

/**
 * Also reports under a provisional key: the server may already use that key
 * while its confirmation is in transit.
 */
export function sendReport(
  context: PanelContext,
  sections: ReportSections = {}
): void {
  for (const pairing of getPairings(context.state))
    sendReportTo(context, pairing, sections);
}

export function resendReports(
  context: PanelContext,
  pairing: Pairing,
  sequences: number[]
): void {
  for (const { sequence, text } of pairing.retainedReports) {
    if (sequences.includes(sequence))
      context.sendText(pairing.relayNumber, text);
  }
}

export const reportRepeat: TimedTransition = {
  getDueAt(state) {
    const dueTimes = getPairings(state)
      .flatMap(pairing => pairing.pendingRepeats)
      .map(repeat => repeat.dueAt);
    return dueTimes.length === 0 ? null : Math.min(...dueTimes);
  },
  run(context) {
    const { time } = context.state;
    for (const pairing of getPairings(context.state)) {
      const repeats = pairing.pendingRepeats;
      pairing.pendingRepeats = repeats.filter(({ dueAt }) => dueAt > time);
      for (const { dueAt, text } of repeats)
        if (dueAt <= time) context.sendText(pairing.relayNumber, text);
    }
  },
};
