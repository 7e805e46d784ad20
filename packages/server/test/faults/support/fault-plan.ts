// Generates the reports and faults of a run from FAULT_SEED.
import fc from 'fast-check';
import type { SimulatedPanel } from '../../../dev/simulator/index.js';
import { PASSWORD } from './deployment.js';
import { FAULT_REPORT_COUNT, FAULT_SEED } from './settings.js';

export const INSTANCE_COUNT = 2;
export const PANEL_COUNT = 12;
export const PHONE_COUNT = 8;

const ROUND_COUNT = Math.max(3, Math.ceil(FAULT_REPORT_COUNT / 500));
const PANEL_INPUTS = ['keypad', 'sensor', 'tamper', 'power'] as const;

export interface PlannedReport {
  panelIndex: number;
  input: (typeof PANEL_INPUTS)[number];
  zone: number;
  /** More than one copy duplicates the report. The delays reorder reports. */
  copies: { delayMs: number; instanceIndex: number }[];
}

export type Fault =
  | { type: 'killInstance' | 'dropConnections'; instanceIndex: number }
  | { type: 'terminateBackends' }
  | { type: 'disconnectPhone'; phoneIndex: number; durationMs: number };

/** A round starts with every instance running, and has each type of fault. */
export interface Round {
  reports: PlannedReport[];
  /** Each fault follows the report at `reportIndex`. */
  faults: { reportIndex: number; fault: Fault }[];
}

const instanceIndex = fc.nat(INSTANCE_COUNT - 1);

const plannedReport: fc.Arbitrary<PlannedReport> = fc.record({
  panelIndex: fc.nat(PANEL_COUNT - 1),
  input: fc.constantFrom(...PANEL_INPUTS, 'keypad', 'sensor'),
  zone: fc.integer({ min: 1, max: 99 }),
  copies: fc.constantFrom(1, 1, 1, 2, 3).chain(copyCount =>
    repeatArbitrary(
      fc.record({
        delayMs: fc.oneof(fc.nat(20), fc.nat(500)),
        instanceIndex,
      }),
      copyCount
    )
  ),
});

function repeatArbitrary<Value>(
  arbitrary: fc.Arbitrary<Value>,
  count: number
): fc.Arbitrary<Value[]> {
  return fc.array(arbitrary, { minLength: count, maxLength: count });
}

function createRoundArbitrary(reportCount: number): fc.Arbitrary<Round> {
  // No fault comes at the very start of a round, when no request is in flight.
  const reportIndex = fc.integer({
    min: Math.floor(reportCount / 4),
    max: reportCount - 1,
  });
  const faultCounts: [fc.Arbitrary<Fault>, number][] = [
    [fc.record({ type: fc.constant('killInstance'), instanceIndex }), 1],
    [fc.record({ type: fc.constant('dropConnections'), instanceIndex }), 2],
    [fc.constant({ type: 'terminateBackends' }), 1],
    [
      fc.record({
        type: fc.constant('disconnectPhone'),
        phoneIndex: fc.nat(PHONE_COUNT - 1),
        durationMs: fc.nat(2000),
      }),
      PHONE_COUNT,
    ],
  ];
  const faultLists = faultCounts.map(([fault, count]) =>
    repeatArbitrary(fc.record({ reportIndex, fault }), count)
  );
  return fc.record({
    reports: repeatArbitrary(plannedReport, reportCount),
    faults: fc.tuple(...faultLists).map(lists => lists.flat()),
  });
}

/** The rounds hold FAULT_REPORT_COUNT reports in total. */
export function generateRounds(): Round[] {
  const rounds = Array.from({ length: ROUND_COUNT }, (_, index) =>
    createRoundArbitrary(Math.floor((FAULT_REPORT_COUNT + index) / ROUND_COUNT))
  );
  const parameters = { seed: FAULT_SEED, numRuns: 1, unbiased: true };
  return fc.sample(fc.tuple(...rounds), parameters).flat();
}

/** Causes exactly one new report with an event. The panel must have no delays. */
export function applyInput(
  device: SimulatedPanel,
  { input, zone }: PlannedReport
): void {
  const { state, powerSource } = device.getSnapshot();
  if (input === 'tamper') device.tripTamperSwitch();
  else if (input === 'power')
    device.setPowerSource(powerSource === 'mains' ? 'backup' : 'mains');
  else if (state === 'disarmed') device.useKeypad('arm', PASSWORD);
  else if (input === 'keypad') device.useKeypad('disarm', PASSWORD);
  else device.tripSensor(zone);
}
