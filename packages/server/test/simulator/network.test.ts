import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import {
  ManualClock,
  Simulator,
  type SimulatedPanel,
} from '../../dev/simulator/index.js';
import { encodeCommand, type Instruction } from '../../src/protocol/index.js';
import { createPairingKey, password, SIM_NUMBER } from './panel-harness.js';

const clock = new ManualClock(new Date('2027-01-11T12:00:00Z'));
const key = createPairingKey();

let simulator: Simulator;
let panel: SimulatedPanel;
let receivedSequences: number[];

function sendCommand(instruction: Instruction) {
  const expiresAt = new Date('2027-01-11T12:01:00Z');
  const text = encodeCommand(
    { commandId: randomUUID(), expiresAt, instruction },
    key
  );
  return simulator.relay.sendText({ to: SIM_NUMBER, text });
}

beforeEach(async () => {
  simulator = new Simulator(clock);
  simulator.connectServer(async ({ text }) => {
    receivedSequences.push(Number(text.split(' ')[1]));
  });
  receivedSequences = [];
  panel = simulator.addPanel({ simNumber: SIM_NUMBER, password });
  await sendCommand({ type: 'pair', password, timezone: 'UTC' });
  await simulator.network.waitUntilDelivered();
  receivedSequences = [];
});

it('waits for the reply to a delivered command', async () => {
  await sendCommand({ type: 'arm', password });
  await simulator.network.waitUntilDelivered();
  expect(receivedSequences).toEqual([2]);
});

it('rejects a command in refuse mode', async () => {
  simulator.relay.setMode(SIM_NUMBER, 'refuse');
  await expect(sendCommand({ type: 'arm', password })).rejects.toMatchObject({
    code: 'relayRefused',
  });
});

it('loses a command in silent mode', async () => {
  simulator.relay.setMode(SIM_NUMBER, 'silent');
  await sendCommand({ type: 'arm', password });
  await simulator.network.waitUntilDelivered();
  expect(panel.getSnapshot().state).toBe('disarmed');
});

it('loses a report in silent mode', async () => {
  simulator.relay.setMode(SIM_NUMBER, 'silent');
  panel.tripTamperSwitch();
  await simulator.network.waitUntilDelivered();
  expect(receivedSequences).toEqual([]);
});

it.each([
  ['drop', []],
  ['hold', []],
  ['duplicate', [2, 2]],
] as const)('applies the interceptor action %s', async (action, expected) => {
  simulator.network.setInterceptor(() => action);
  panel.tripTamperSwitch();
  await simulator.network.waitUntilDelivered();
  expect(receivedSequences).toEqual(expected);
});

it('delivers held texts in the given order', async () => {
  const { network } = simulator;
  network.setInterceptor(() => 'hold');
  panel.tripTamperSwitch();
  panel.presentRfidTag();
  network.deliverTexts(network.takeHeldTexts().reverse());
  await network.waitUntilDelivered();
  expect(receivedSequences).toEqual([3, 2]);
});

it('rejects the wait when the server throws', async () => {
  const cause = new Error('The database is down');
  simulator.connectServer(() => Promise.reject(cause));
  panel.tripTamperSwitch();
  await expect(simulator.network.waitUntilDelivered()).rejects.toMatchObject({
    cause,
  });
});

it('restores exported panels with their relay mode', () => {
  simulator.relay.setMode(SIM_NUMBER, 'silent');
  const savedPanels = JSON.parse(JSON.stringify(simulator.exportPanels()));
  expect(new Simulator(clock, savedPanels).exportPanels()).toEqual([
    { state: panel.getState(), relayMode: 'silent' },
  ]);
});
