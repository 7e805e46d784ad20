import { expect, it } from 'vitest';
import { DEFAULT_MASTER_CODE } from '../../dev/simulator/index.js';
import type { ScheduleEntry, StoredNumber } from '../../src/protocol/index.js';
import { createPairingKey, password, PanelHarness } from './panel-harness.js';

const settings = {
  exitDelaySec: 5,
  entryDelaySec: 0,
  sirenOn: false,
  timezone: 'Asia/Tokyo',
};
const numbers: StoredNumber[] = [
  { kind: 'sms', slot: 2, number: '+447700900001' },
];
const schedules: ScheduleEntry[] = [
  { days: [6], time: '07:00', action: 'arm', enabled: true },
];

it('runs a command id once', () => {
  const panel = PanelHarness.createPaired();
  const disarm = panel.createCommand({ type: 'disarm', password });
  panel.device.receiveText(disarm);
  panel.sendCommand({ type: 'arm', password });
  panel.device.receiveText(disarm);
  expect(panel.device.getSnapshot().state).toBe('exitDelay');
});

it('refuses an expired disarm and stays armed', () => {
  const panel = PanelHarness.createArmed();
  const disarm = panel.createCommand({ type: 'disarm', password });
  panel.advanceTime(60);
  panel.device.receiveText(disarm);
  expect(panel.getReports()).toMatchObject([
    { reply: { error: 'expired' }, snapshot: { state: 'armed' } },
  ]);
});

it('refuses the previous password after a password change', () => {
  const panel = PanelHarness.createArmed();
  panel.device.changePassword(DEFAULT_MASTER_CODE, '4321');
  panel.sendCommand({ type: 'disarm', password });
  expect(panel.getReports()).toMatchObject([
    { reply: { error: 'wrongPassword' }, snapshot: { state: 'armed' } },
  ]);
});

it('does not answer a command with a bad signature', () => {
  const panel = PanelHarness.createArmed();
  panel.sendCommand({ type: 'disarm', password }, createPairingKey());
  expect(panel.sentTexts).toEqual([]);
});

it.each([
  { type: 'settings', settings },
  { type: 'numbers', numbers },
  { type: 'schedules', schedules },
] as const)('echoes the stored $type in its acknowledgement', instruction => {
  const panel = PanelHarness.createPaired();
  const commandId = panel.sendCommand({ ...instruction, password });
  const { type: _type, ...section } = instruction;
  expect(panel.getReports()).toMatchObject([
    { reply: { commandId, error: null }, ...section },
  ]);
});

it('reports the configuration that it held before pairing', () => {
  const panel = PanelHarness.createPaired({ numbers, schedules });
  panel.sendCommand({ type: 'status', includeConfiguration: true });
  expect(panel.getReports()).toMatchObject([
    { settings: { exitDelaySec: 30 }, numbers, schedules },
  ]);
});

it('answers RESEND with the original text and no reply', () => {
  const panel = PanelHarness.createPaired();
  panel.device.useKeypad('arm', password);
  panel.advanceTime(5);
  panel.sendCommand({ type: 'resend', sequences: [3] });
  expect(panel.sentTexts).toEqual([panel.sentTexts[0], panel.sentTexts[0]]);
});

it('retains only the last 20 reports', () => {
  const panel = PanelHarness.createPaired();
  for (let count = 0; count < 20; count++)
    panel.sendCommand({ type: 'status', includeConfiguration: false });
  panel.sentTexts = [];
  panel.sendCommand({ type: 'resend', sequences: [2, 3, 22] });
  expect(panel.getReports().map(({ sequence }) => sequence)).toEqual([3, 22]);
});
