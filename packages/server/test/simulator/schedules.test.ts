// The panels here are in Europe/Berlin.
import { expect, it } from 'vitest';
import type { ScheduleEntry } from '../../src/protocol/index.js';
import { PanelHarness } from './panel-harness.js';

const HOUR_SEC = 3600;
const SUNDAY_ENTRY: ScheduleEntry = {
  days: [7],
  time: '02:30',
  action: 'arm',
  enabled: true,
};

/** Disarms every 10 minutes, so each run of an arm entry gives an event. */
function collectArmTimes(
  startTime: string,
  entry: ScheduleEntry,
  hourCount: number
) {
  const panel = PanelHarness.createPaired({
    startTime,
    schedules: [entry],
    settings: { exitDelaySec: 0 },
  });
  for (let step = 0; step < hourCount * 6; step++) {
    panel.advanceTime(HOUR_SEC / 6);
    panel.device.presentRfidTag();
  }
  return panel
    .getEvents()
    .filter(({ source }) => source === 'schedule')
    .map(({ at }) => at);
}

it('runs an entry at its local time on its days only', () => {
  const entry = { ...SUNDAY_ENTRY, days: [1, 3], time: '18:00' };
  expect(collectArmTimes('2027-01-11T12:00:00Z', entry, 72)).toEqual([
    '2027-01-11T17:00:00.000Z',
    '2027-01-13T17:00:00.000Z',
  ]);
});

it('does not run a disabled entry', () => {
  const entry = { ...SUNDAY_ENTRY, enabled: false };
  expect(collectArmTimes('2027-01-16T22:00:00Z', entry, 6)).toEqual([]);
});

it('runs a skipped 02:30 once, at 03:00, on 2027-03-28', () => {
  expect(collectArmTimes('2027-03-27T22:00:00Z', SUNDAY_ENTRY, 6)).toEqual([
    new Date('2027-03-28T03:00:00+02:00').toISOString(),
  ]);
});

it('runs a repeated 02:30 once on 2027-10-31', () => {
  expect(collectArmTimes('2027-10-30T22:00:00Z', SUNDAY_ENTRY, 6)).toEqual([
    new Date('2027-10-31T02:30:00+02:00').toISOString(),
  ]);
});

it('runs two skipped entries in the order of their local times', () => {
  const panel = PanelHarness.createPaired({
    startTime: '2027-03-27T22:00:00Z',
    schedules: [
      { ...SUNDAY_ENTRY, time: '02:45', action: 'disarm' },
      SUNDAY_ENTRY,
    ],
  });
  panel.advanceTime(6 * HOUR_SEC);
  expect(panel.getEvents()).toMatchObject([
    { type: 'exitStarted' },
    { type: 'disarmed' },
  ]);
});

it('runs every occurrence within one long clock advance', () => {
  const panel = PanelHarness.createPaired({
    settings: { exitDelaySec: 0 },
    schedules: [SUNDAY_ENTRY, { ...SUNDAY_ENTRY, days: [1], action: 'disarm' }],
  });
  panel.advanceTime(14 * 24 * HOUR_SEC);
  expect(panel.getEvents().map(({ type }) => type)).toEqual([
    'armed',
    'disarmed',
    'armed',
    'disarmed',
  ]);
});
