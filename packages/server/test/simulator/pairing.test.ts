import { expect, it } from 'vitest';
import { DEFAULT_MASTER_CODE } from '../../dev/simulator/index.js';
import { createPairingKey, password, PanelHarness } from './panel-harness.js';

const PAIR = { type: 'pair', password, timezone: 'Europe/Amsterdam' } as const;
const STATUS = { type: 'status', includeConfiguration: false } as const;
const newKey = createPairingKey();

it('acknowledges PAIR with report 1 and its settings', () => {
  const panel = new PanelHarness();
  const commandId = panel.sendCommand(PAIR);
  expect(panel.getReports()).toMatchObject([
    {
      sequence: 1,
      reply: { commandId, error: null },
      settings: { timezone: 'Europe/Amsterdam' },
    },
  ]);
});

it('reports to the sender of PAIR', () => {
  const panel = new PanelHarness();
  panel.device.receiveText({
    ...panel.createCommand(PAIR),
    from: '+447700900777',
  });
  panel.device.tripTamperSwitch();
  expect(panel.sentTexts.map(({ to }) => to)).toEqual([
    '+447700900777',
    '+447700900777',
  ]);
});

it('refuses PAIR with a password that lacks the leading zero', () => {
  const panel = new PanelHarness({ password: '08888' });
  const commandId = panel.sendCommand({ ...PAIR, password: '8888' });
  expect(panel.getMessages()).toEqual([
    { kind: 'pairingRefusal', commandId, error: 'wrongPassword' },
  ]);
});

it('accepts another PAIR while its key is provisional', () => {
  const panel = new PanelHarness();
  panel.sendCommand(PAIR);
  panel.sendCommand(PAIR, newKey);
  expect(panel.getReports(newKey)).toMatchObject([
    { sequence: 1, reply: { error: null } },
  ]);
});

it.each([password, '9999'])(
  'refuses PAIR with password %s outside pairing mode once paired',
  offeredPassword => {
    const panel = PanelHarness.createPaired();
    panel.sendCommand({ ...PAIR, password: offeredPassword }, newKey);
    expect(panel.getMessages(newKey)).toMatchObject([
      { error: 'notInPairingMode' },
    ]);
  }
);

it('does not start pairing mode with the panel password', () => {
  expect(PanelHarness.createPaired().device.startPairingMode(password)).toBe(
    false
  );
});

it('ends pairing mode after 5 minutes', () => {
  const panel = PanelHarness.createPaired();
  panel.device.startPairingMode(DEFAULT_MASTER_CODE);
  panel.advanceTime(300);
  panel.sendCommand(PAIR, newKey);
  expect(panel.getMessages(newKey)).toMatchObject([
    { error: 'notInPairingMode' },
  ]);
});

it('reports under both keys until the new key is confirmed', () => {
  const panel = PanelHarness.createPaired();
  panel.device.startPairingMode(DEFAULT_MASTER_CODE);
  panel.sendCommand(PAIR, newKey);
  panel.device.tripTamperSwitch();
  expect(panel.getReports()).toMatchObject([
    { sequence: 3, event: { type: 'tamper' } },
  ]);
  expect(panel.getReports(newKey)[1]).toMatchObject({
    sequence: 2,
    event: { type: 'tamper' },
  });
});

it('ignores the old key once the new key is confirmed', () => {
  const panel = PanelHarness.createPaired();
  panel.device.startPairingMode(DEFAULT_MASTER_CODE);
  panel.sendCommand(PAIR, newKey);
  panel.sendCommand(STATUS, newKey);
  panel.sendCommand({ type: 'arm', password });
  expect(panel.device.getSnapshot().state).toBe('disarmed');
});

it('ends pairing mode when the new key is confirmed', () => {
  const panel = PanelHarness.createPaired();
  panel.device.startPairingMode(DEFAULT_MASTER_CODE);
  panel.sendCommand(PAIR, newKey);
  panel.sendCommand(STATUS, newKey);
  panel.sendCommand(PAIR);
  expect(panel.getMessages()).toMatchObject([{ error: 'notInPairingMode' }]);
});

it('sends nothing after UNPAIR', () => {
  const panel = PanelHarness.createPaired();
  panel.sendCommand({ type: 'unpair' });
  panel.device.tripTamperSwitch();
  expect(panel.sentTexts).toEqual([]);
});

it('erases the pairing and the configuration in a factory reset', () => {
  const panel = PanelHarness.createPaired({
    numbers: [{ kind: 'sms', slot: 1, number: '+447700900001' }],
  });
  panel.device.resetToFactory(DEFAULT_MASTER_CODE);
  expect(panel.device.getState()).toMatchObject({ pairing: null, numbers: [] });
});

it('keeps the pairing, the sequence and a running delay across a restart', () => {
  const panel = PanelHarness.createPaired();
  panel.sendCommand({ type: 'arm', password });
  panel.advanceTime(10);
  panel.restartFromJson();
  panel.advanceTime(20);
  expect(panel.getReports()[1]).toMatchObject({
    sequence: 4,
    event: { type: 'armed' },
  });
});
