import { expect, vi } from 'vitest';
import { DEFAULT_MASTER_CODE } from '../../dev/simulator/index.js';
import { it, PAIR_REQUEST, PASSWORD, SIM_NUMBER } from '../support/fixtures.js';

/** Excludes the same digits inside an id, a hash or a timestamp. */
const PASSWORD_PATTERN = new RegExp(`(?<![\\w.-])${PASSWORD}(?![\\w-])`);

const SCENARIOS = Object.entries({
  'acknowledged commands': async (_environment, owner, panel) => {
    await owner.sendCommand(panel, 'settings', { payload: { sirenOn: false } });
    await owner.saveList(panel, 'numbers', []);
    await owner.saveList(panel, 'schedules', []);
    await owner.sendCommand(panel, 'firmware');
    await owner.sendCommand(panel, 'arm');
    await panel.raiseAlarm();
  },
  'refusals by the panel': async (_environment, owner, panel) => {
    panel.device.changePassword(DEFAULT_MASTER_CODE, '4321');
    await owner.sendCommand(panel, 'arm');
    await owner.callApi('POST /panels', PAIR_REQUEST);
  },
  'refusals by the relay': async (environment, owner, panel) => {
    environment.simulator.relay.setMode(SIM_NUMBER, 'refuse');
    await owner.sendCommand(panel, 'arm');
    await owner.callApi('POST /panels', PAIR_REQUEST);
  },
  'commands in flight and a 409': async (environment, owner, panel) => {
    environment.simulator.relay.setMode(SIM_NUMBER, 'silent');
    await owner.sendCommand(panel, 'arm');
    await owner.requestCommand(panel, 'arm');
    await owner.callApi('POST /panels', PAIR_REQUEST);
  },
  timeouts: async (environment, owner, panel) => {
    environment.simulator.relay.setMode(SIM_NUMBER, 'silent');
    await owner.sendCommand(panel, 'arm');
    await owner.callApi('POST /panels', PAIR_REQUEST);
    await environment.advanceTime(120);
  },
  'bad requests': async (_environment, owner, panel) => {
    const commandText = `${PASSWORD} DISARM`;
    const route = `POST ${panel.path}/commands`;
    await owner.requestCommand(panel, 'arm', { commandText });
    await owner.sendRequest(route, { type: commandText, commandText });
    await owner.requestCommand(panel, 'settings', {
      payload: { [commandText]: 1 },
    });
    await owner.sendRequest(route, `{"commandText": ${commandText}`, {
      'Content-Type': 'application/json',
    });
    await owner.sendRequest(`GET /unknown?password=${PASSWORD}`);
    await owner.sendRequest(`GET /panels/%zz?password=${PASSWORD}`);
  },
  'a text that the network returns to the server': async (
    environment,
    owner,
    panel
  ) => {
    await owner.sendCommand(panel, 'arm');
    const texts = environment.simulator.getTexts(SIM_NUMBER);
    await environment.deliverTexts(
      texts.map(text => ({ ...text, direction: 'toServer' }))
    );
  },
});

/** Returns what the server logged and sent to the phone, and every key that it offered. */
async function runScenario(scenario, environment, owner) {
  const sendText = vi.spyOn(environment.simulator.relay, 'sendText');
  const socket = await owner.connectSocket();
  await scenario(environment, owner, await owner.pairPanel());

  const { logLines, responseTexts } = environment;
  expect(logLines).not.toEqual([]);
  return {
    output: JSON.stringify([logLines, responseTexts, socket.receivedEvents]),
    pairingKeys: sendText.mock.calls
      .map(([{ text }]) => text.split(' '))
      .filter(fields => fields[1] === 'PAIR')
      .map(fields => fields.at(-1)),
  };
}

it('keeps the leading zero of the password', async ({
  environment,
  owner,
  panel,
}) => {
  await owner.sendCommand(panel, 'arm');

  expect(environment.getSentTexts(SIM_NUMBER, 'ARM')).toEqual([
    expect.stringMatching(/^0888 ARM /),
  ]);
});

it.for(SCENARIOS)(
  'has the password in no table, log line or response after %s',
  async ([, scenario], { environment, owner }) => {
    const { output } = await runScenario(scenario, environment, owner);

    expect(output).not.toMatch(PASSWORD_PATTERN);
    expect(JSON.stringify(await environment.dumpTables())).not.toMatch(
      PASSWORD_PATTERN
    );
  }
);

it.for(SCENARIOS)(
  'has no pairing key in a log line or response after %s',
  async ([, scenario], { environment, owner }) => {
    const { output, pairingKeys } = await runScenario(
      scenario,
      environment,
      owner
    );

    expect(pairingKeys).not.toEqual([]);
    expect(pairingKeys.filter(key => output.includes(key))).toEqual([]);
  }
);

it('does not log the pairing key of a row that the database rejects', async ({
  database,
  environment,
  owner,
  onTestFinished,
}) => {
  await database.query(
    'ALTER TABLE pairing_offers ADD CONSTRAINT reject_all CHECK (false)'
  );
  onTestFinished(async () => {
    await database.query(
      'ALTER TABLE pairing_offers DROP CONSTRAINT reject_all'
    );
  });

  const { body } = await owner.sendRequest('POST /panels', PAIR_REQUEST);

  expect(body).toEqual({
    code: 'internalError',
    message: 'Internal server error',
  });
  const log = environment.logLines.join('');
  expect(log).toContain('reject_all');
  expect(log).not.toMatch(/Failing row|params:/);
});

it('deletes the offered key when a pairing times out', async ({
  environment,
  owner,
}) => {
  await owner.callApi('POST /panels', PAIR_REQUEST);
  await environment.advanceTime(120);

  expect(await environment.dumpTables()).toMatchObject({ pairing_offers: [] });
});
