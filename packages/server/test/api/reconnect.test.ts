import { expect } from 'vitest';
import { DEFAULT_MASTER_CODE } from '../../dev/simulator/index.js';
import {
  getOutcome,
  it,
  PAIR_REQUEST,
  PASSWORD,
  SECOND_SIM_NUMBER,
  SIM_NUMBER,
} from '../support/fixtures.js';

function reconnectPanel(owner, panel, simNumber = SIM_NUMBER) {
  return owner.runCommand(`POST ${panel.path}/pairing`, {
    simNumber,
    commandText: `${PASSWORD} PAIR`,
  });
}

it('keeps the members and the history after a factory reset', async ({
  owner,
  member,
  panel,
}) => {
  await owner.sendCommand(panel, 'arm');
  panel.device.resetToFactory(DEFAULT_MASTER_CODE);

  expect(await reconnectPanel(owner, panel)).toMatchObject({
    status: 'acked',
    panelId: panel.id,
  });
  expect(await member.callApi('GET /panels')).toMatchObject([
    { id: panel.id, state: 'disarmed', memberCount: 2 },
  ]);
  expect(await member.listEvents()).toMatchObject([{ type: 'armed' }]);
});

it('delivers an alarm whose sequence number the earlier pairing had used', async ({
  environment,
  owner,
  panel,
}) => {
  await owner.sendCommand(panel, 'arm');
  panel.device.resetToFactory(DEFAULT_MASTER_CODE);
  await reconnectPanel(owner, panel);
  const socket = await owner.connectSocket();

  panel.device.tripTamperSwitch();
  await environment.waitUntilIdle();

  expect(socket.getPayloads('notification')).toMatchObject([
    { type: 'tamper' },
  ]);
  expect(await owner.getPanel(panel)).toMatchObject({ state: 'alarm' });
});

it('drops a report that the earlier pairing signed', async ({
  environment,
  owner,
  panel,
}) => {
  const reports = await environment.holdReports(() =>
    panel.device.useKeypad('arm', PASSWORD)
  );
  panel.device.resetToFactory(DEFAULT_MASTER_CODE);
  await reconnectPanel(owner, panel);
  await environment.deliverTexts(reports);

  expect(await owner.getPanel(panel)).toMatchObject({ state: 'disarmed' });
});

it('moves the panel to a new SIM number and unpairs the old one', async ({
  environment,
  owner,
  panel,
}) => {
  environment.simulator.addPanel({
    simNumber: SECOND_SIM_NUMBER,
    password: PASSWORD,
  });
  await reconnectPanel(owner, panel, SECOND_SIM_NUMBER);

  expect(await owner.getPanel(panel)).toMatchObject({
    simNumber: SECOND_SIM_NUMBER,
  });
  expect(panel.device.getState().pairing).toBeNull();
});

it('keeps the labels of the numbers that the panel still holds', async ({
  owner,
  panel,
}) => {
  const numbers = [
    { kind: 'sms', slot: 1, number: '+31612345678', label: 'Neighbour' },
  ];
  await owner.saveList(panel, 'numbers', numbers);
  panel.device.startPairingMode(DEFAULT_MASTER_CODE);
  await reconnectPanel(owner, panel);

  expect(await owner.callApi(`GET ${panel.path}/numbers`)).toEqual({ numbers });
});

it('restores a displaced panel record', async ({ owner, nonMember, panel }) => {
  panel.device.startPairingMode(DEFAULT_MASTER_CODE);
  await nonMember.runCommand('POST /panels', PAIR_REQUEST);
  panel.device.startPairingMode(DEFAULT_MASTER_CODE);
  await reconnectPanel(owner, panel);

  expect(await owner.getPanel(panel)).toMatchObject({
    isPaired: true,
    state: 'disarmed',
  });
  expect(await nonMember.callApi('GET /panels')).toMatchObject([
    { isPaired: false },
  ]);
});

it('needs pairing mode while the panel is paired', async ({ owner, panel }) => {
  expect(await reconnectPanel(owner, panel)).toMatchObject({
    status: 'failed',
    error: 'notInPairingMode',
  });
});

it('keeps the earlier pairing when the acknowledgement is lost', async ({
  environment,
  owner,
  panel,
}) => {
  panel.device.startPairingMode(DEFAULT_MASTER_CODE);
  await environment.holdReports(() => reconnectPanel(owner, panel));
  await environment.advanceTime(120);
  await panel.raiseAlarm();

  expect(await owner.listEvents('type=intrusion')).toHaveLength(1);
});

it('sends no text to a SIM number outside ALLOWED_COUNTRY_CODES', async ({
  environment,
  owner,
  panel,
}) => {
  const simNumber = '+447700900123';
  await environment.restartServer({ ALLOWED_COUNTRY_CODES: '31' });

  const response = await owner.sendRequest(`POST ${panel.path}/pairing`, {
    ...PAIR_REQUEST,
    simNumber,
  });
  expect(getOutcome(response)).toBe('400 countryNotAllowed simNumber');
  expect(environment.simulator.getTexts(simNumber)).toEqual([]);
});
